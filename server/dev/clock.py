from datetime import UTC, datetime, timedelta


class AdjustableClock:
    """Follows the system clock unless frozen."""

    def __init__(self) -> None:
        self._frozen_time: datetime | None = None

    def now(self) -> datetime:
        return self._frozen_time or datetime.now(UTC)

    def freeze(self, time: datetime) -> None:
        self._frozen_time = time.astimezone(UTC)

    def advance(self, **duration: float) -> None:
        """Freeze the clock later by `duration`, given as the arguments of `timedelta`."""
        self.freeze(self.now() + timedelta(**duration))

    def resume(self) -> None:
        self._frozen_time = None
