"""One valid request and the least access that it needs, for every route of the API.

`{name}` in a path, query or body stands for the id of an object from `conftest.create_office`;
`{new_id}` is the id that the client chooses for a new object.
"""

import json
import re
from dataclasses import dataclass
from enum import IntEnum

from tests.support.uploads import create_png

ID_PLACEHOLDER = re.compile(r"\{(\w+_id)\}")


class Access(IntEnum):
    PUBLIC = 0
    USER = 1
    EMPLOYEE = 2
    HOUSEKEEPER = 3
    ADMIN = 4


@dataclass(frozen=True)
class RouteCase:
    route: str
    access: Access
    query: dict | None = None
    body: dict | None = None
    file_field: str | None = None
    # The ids in the query or body narrow a selection: an unknown one matches nothing.
    has_filter_ids: bool = False

    def list_id_names(self):
        return ID_PLACEHOLDER.findall(json.dumps([self.route, self.query, self.body]))

    def send(self, client, ids, headers):
        template = json.dumps([self.route, self.query, self.body])
        route, query, body = json.loads(
            ID_PLACEHOLDER.sub(lambda match: str(ids[match[1]]), template)
        )
        if self.file_field:
            content = {"data": body, "files": {self.file_field: ("image.png", create_png())}}
        else:
            content = {"json": body}
        return client.request(*route.split(), params=query, headers=headers, **content)


PUBLIC, USER, EMPLOYEE, HOUSEKEEPER, ADMIN = Access

TIME_RANGE = {"start": "2027-01-12T09:00:00Z", "end": "2027-01-12T10:00:00Z"}
NAME = {"name": "New name"}
PLAN = {"planImageUrl": "/files/{file_id}"}
TRIANGLE = [{"x": 0, "y": 0}, {"x": 9, "y": 0}, {"x": 0, "y": 9}]
DESK = {"id": "{new_id}", "floorId": "{floor_id}", "type": "desk", "x": 1, "y": 1, **NAME}

ROUTE_CASES = [
    RouteCase("GET /health", PUBLIC),
    RouteCase("POST /auth/code", PUBLIC),
    RouteCase("POST /auth/verify", PUBLIC),
    RouteCase("POST /auth/logout", USER),
    RouteCase("GET /me", USER),
    RouteCase("PUT /device-token", USER, body={"token": "abc", "platform": "ios"}),
    # People and notifications
    RouteCase("PATCH /me/membership", EMPLOYEE, body={"homeZoneId": "{zone_id}"}),
    RouteCase("GET /people", EMPLOYEE),
    RouteCase("GET /people/in-today-count", EMPLOYEE),
    RouteCase("GET /people/{membership_id}", EMPLOYEE),
    RouteCase("GET /notifications", EMPLOYEE),
    RouteCase(
        "POST /notifications/read",
        EMPLOYEE,
        body={"ids": ["{notification_id}"]},
        has_filter_ids=True,
    ),
    # Floors and resources
    RouteCase("GET /buildings", EMPLOYEE),
    RouteCase("GET /zones", EMPLOYEE),
    RouteCase("GET /files/{file_id}", EMPLOYEE),
    RouteCase("GET /floors/{floor_id}", EMPLOYEE),
    RouteCase("GET /floors/{floor_id}/resources", EMPLOYEE),
    RouteCase("GET /floors/{floor_id}/availability", EMPLOYEE),
    RouteCase("GET /availability/free-counts", EMPLOYEE, query=TIME_RANGE),
    RouteCase("GET /resources", EMPLOYEE),
    RouteCase(
        "GET /resources/search",
        EMPLOYEE,
        query={"type": "desk", "floorId": "{floor_id}", **TIME_RANGE},
    ),
    RouteCase("GET /resources/{resource_id}", EMPLOYEE),
    RouteCase("GET /resources/{resource_id}/alternatives", EMPLOYEE, query=TIME_RANGE),
    RouteCase(
        "PATCH /resources/{resource_id}/status", HOUSEKEEPER, body={"status": "outOfService"}
    ),
    # Bookings
    RouteCase("GET /bookings", EMPLOYEE),
    RouteCase("POST /bookings", EMPLOYEE, body={"resourceId": "{resource_id}", **TIME_RANGE}),
    RouteCase("POST /bookings/panic", EMPLOYEE, body={"floorId": "{floor_id}"}),
    RouteCase("POST /bookings/{booking_id}/checkin", EMPLOYEE),
    RouteCase("POST /bookings/{booking_id}/release", EMPLOYEE),
    RouteCase("POST /bookings/{booking_id}/extend", EMPLOYEE),
    RouteCase("POST /bookings/{booking_id}/switch", EMPLOYEE, body={"resourceId": "{resource_id}"}),
    # Faults
    RouteCase(
        "GET /faults",
        EMPLOYEE,
        query={"floorId": "{floor_id}", "resourceId": "{resource_id}"},
        has_filter_ids=True,
    ),
    RouteCase(
        "GET /faults/counts", HOUSEKEEPER, query={"floorId": "{floor_id}"}, has_filter_ids=True
    ),
    RouteCase("GET /faults/{fault_id}", EMPLOYEE),
    RouteCase(
        "POST /faults",
        EMPLOYEE,
        body={"resourceId": "{resource_id}", "category": "broken"},
        file_field="photo",
    ),
    RouteCase("PATCH /faults/{fault_id}", HOUSEKEEPER, body={"status": "resolved"}),
    # Admin
    RouteCase("POST /admin/plan-images", ADMIN, file_field="file"),
    RouteCase("POST /admin/buildings", ADMIN, body=NAME),
    RouteCase("PATCH /admin/buildings/{building_id}", ADMIN, body=NAME),
    RouteCase("DELETE /admin/buildings/{building_id}", ADMIN),
    RouteCase("GET /admin/buildings/{building_id}/deletion-impact", ADMIN),
    RouteCase(
        "POST /admin/floors",
        ADMIN,
        body={"buildingId": "{building_id}", "level": 2, "widthM": 20, **NAME, **PLAN},
    ),
    RouteCase("PATCH /admin/floors/{floor_id}", ADMIN, body=PLAN),
    RouteCase("DELETE /admin/floors/{floor_id}", ADMIN),
    RouteCase("GET /admin/floors/{floor_id}/deletion-impact", ADMIN),
    RouteCase(
        "POST /admin/zones",
        ADMIN,
        body={"id": "{new_id}", "floorId": "{floor_id}", "polygon": TRIANGLE, **NAME},
    ),
    RouteCase("PATCH /admin/zones/{zone_id}", ADMIN, body=NAME),
    RouteCase("DELETE /admin/zones/{zone_id}", ADMIN),
    RouteCase("POST /admin/resources", ADMIN, body=DESK),
    RouteCase("POST /admin/resources/batch", ADMIN, body={"resources": [DESK]}),
    RouteCase("POST /admin/resources/batch-delete", ADMIN, body={"ids": ["{resource_id}"]}),
    RouteCase("PATCH /admin/resources/{resource_id}", ADMIN, body=NAME),
    RouteCase("DELETE /admin/resources/{resource_id}", ADMIN),
    RouteCase("GET /admin/resources/{resource_id}/deletion-impact", ADMIN),
    RouteCase("GET /admin/members", ADMIN),
    RouteCase("POST /admin/members", ADMIN, body={"email": "new@example.com", "role": "admin"}),
    RouteCase("POST /admin/members/bulk", ADMIN, body={"text": "new@example.com", "role": "admin"}),
    RouteCase("GET /admin/members/{membership_id}", ADMIN),
    RouteCase("PATCH /admin/members/{membership_id}", ADMIN, body={"role": "admin"}),
    RouteCase("DELETE /admin/members/{membership_id}", ADMIN),
    RouteCase("POST /admin/members/{membership_id}/resend", ADMIN),
    RouteCase("PATCH /admin/organisation", ADMIN, body=NAME),
    RouteCase("GET /admin/timezones", ADMIN),
]
