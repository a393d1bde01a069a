"""Inserts committed rows directly. Keyword arguments override any column."""

from datetime import UTC, datetime, timedelta
from io import BytesIO
from itertools import count

from PIL import Image
from sqlmodel import Session, select

from floorspot.auth.models import AuthSessionRow, UserRow
from floorspot.auth.tokens import encode_token
from floorspot.bookings.models import BookingRow, BookingState
from floorspot.faults.models import FaultCategory, FaultRow
from floorspot.files.models import FilePurpose, FileRow
from floorspot.floors.models import BuildingRow, FloorRow, ZoneRow
from floorspot.organisations.models import MembershipRow, OrganisationRow
from floorspot.resources.models import ResourceRow, ResourceType


class Factory:
    def __init__(self, engine, clock, secret_key):
        self._engine = engine
        self._clock = clock
        self._secret_key = secret_key
        self._numbers = count(1)

    def save(self, row, **changes):
        """Insert or update `row`, after applying `changes`."""
        with Session(self._engine, expire_on_commit=False) as session:
            session.add(row.sqlmodel_update(changes))
            session.commit()
        return row

    def reload(self, row):
        """Return the stored state of `row`, or None if it is deleted."""
        with Session(self._engine) as session:
            return session.get(type(row), row.id)

    def list_rows(self, model, *conditions):
        with Session(self._engine) as session:
            return session.exec(select(model).where(*conditions)).all()

    def create_organisation(self, **columns):
        return self.save(OrganisationRow(name="Northwind", timezone="Europe/Berlin"), **columns)

    def create_user(self, email=None):
        email = email or f"user{next(self._numbers)}@example.com"
        existing_users = self.list_rows(UserRow, UserRow.email == email)
        return existing_users[0] if existing_users else self.save(UserRow(email=email))

    def create_member(self, organisation, email=None, **columns):
        user = self.create_user(email)
        row = MembershipRow(
            org_id=organisation.id,
            user_id=user.id,
            email=user.email,
            display_name=f"Member {next(self._numbers)}",
            has_signed_in=True,
        )
        return self.save(row, **columns)

    def create_token(self, user_id):
        row = AuthSessionRow(user_id=user_id, expires_at=datetime.now(UTC) + timedelta(days=1))
        return encode_token(self.save(row), self._secret_key)

    def create_headers(self, member):
        """Sign `member` in and return the headers of its requests."""
        return {
            "Authorization": f"Bearer {self.create_token(member.user_id)}",
            "X-Org-Id": str(member.org_id),
        }

    def create_file(self, org_id, **columns):
        content = BytesIO()
        Image.new("RGB", (40, 30), "white").save(content, "PNG")
        row = FileRow(
            org_id=org_id,
            purpose=FilePurpose.PLAN,
            content_type="image/png",
            content=content.getvalue(),
            width_px=40,
            height_px=30,
            created_at=self._clock.now(),
        )
        return self.save(row, **columns)

    def create_building(self, organisation, **columns):
        row = BuildingRow(org_id=organisation.id, name=f"Building {next(self._numbers)}")
        return self.save(row, **columns)

    def create_floor(self, building, level=1, **columns):
        dark_plan = self.create_file(building.org_id, purpose=FilePurpose.DARK_PLAN)
        plan = self.create_file(building.org_id, dark_file_id=dark_plan.id)
        row = FloorRow(
            org_id=building.org_id,
            building_id=building.id,
            name=f"Floor {level}",
            level=level,
            plan_file_id=plan.id,
            dark_plan_file_id=dark_plan.id,
            width_m=40,
            height_m=30,
        )
        return self.save(row, **columns)

    def create_zone(self, floor, **columns):
        row = ZoneRow(
            org_id=floor.org_id,
            floor_id=floor.id,
            name=f"Zone {next(self._numbers)}",
            polygon=[{"x": x, "y": y} for x, y in [(0, 0), (10, 0), (10, 10), (0, 10)]],
        )
        return self.save(row, **columns)

    def create_desk(self, floor, **columns):
        return self._create_resource(floor, ResourceType.DESK, columns)

    def create_room(self, floor, **columns):
        return self._create_resource(floor, ResourceType.ROOM, {"capacity": 6, **columns})

    def create_equipment(self, floor, **columns):
        columns = {"equipment_type": "printer", **columns}
        return self._create_resource(floor, ResourceType.EQUIPMENT, columns)

    def create_booking(self, member, resource, start, end, **columns):
        row = BookingRow(
            org_id=resource.org_id,
            floor_id=resource.floor_id,
            resource_id=resource.id,
            resource_type=resource.type,
            membership_id=member.id,
            user_id=member.user_id,
            start=start,
            end=end,
            state=BookingState.BOOKED,
            check_in_deadline=min(start + timedelta(minutes=15), end),
            created_at=self._clock.now(),
        )
        return self.save(row, **columns)

    def create_fault(self, reporter, resource, **columns):
        row = FaultRow(
            org_id=resource.org_id,
            floor_id=resource.floor_id,
            resource_id=resource.id,
            reporter_membership_id=reporter.id,
            category=FaultCategory.BROKEN,
            description="Paper jam",
            created_at=self._clock.now(),
            updated_at=self._clock.now(),
        )
        return self.save(row, **columns)

    def _create_resource(self, floor, resource_type, columns):
        row = ResourceRow(
            org_id=floor.org_id,
            floor_id=floor.id,
            type=resource_type,
            name=f"{resource_type.title()} {next(self._numbers)}",
            x=5,
            y=5,
        )
        return self.save(row, **columns)
