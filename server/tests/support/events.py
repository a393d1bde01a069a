import json

import psycopg

from floorspot.realtime.publishing import CHANNEL, Envelope

END_MARKER = "end of recording"


class EventRecorder:
    """Records what committed transactions publish, as every worker receives it."""

    def __init__(self, database_url):
        self._connection = psycopg.connect(database_url, autocommit=True)
        self._connection.execute(f"LISTEN {CHANNEL}")

    def read_envelopes(self):
        """Return the envelopes published since the previous read."""
        self._connection.execute("SELECT pg_notify(%s, %s)", [CHANNEL, END_MARKER])
        payloads = []
        while END_MARKER not in payloads:
            payloads += [item.payload for item in self._connection.notifies(stop_after=1)]
        return [Envelope.model_validate_json(item) for item in payloads if item != END_MARKER]

    def read_events(self, event_type=None):
        """Return the events published since the previous read, as WebSocket clients parse them."""
        messages = [envelope.message for envelope in self.read_envelopes()]
        events = [json.loads(message) for message in messages if isinstance(message, str)]
        return [event for event in events if event_type in (None, event["type"])]

    def close(self):
        self._connection.close()
