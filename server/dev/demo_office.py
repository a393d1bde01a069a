"""The demo organisation with its buildings, floors and people, created through the services."""

import csv
import json
from dataclasses import dataclass
from datetime import datetime
from io import BytesIO
from pathlib import Path
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from dev.logins import ADMIN_EMAIL
from floorspot.files.processing import process_plan
from floorspot.files.service import store_plan
from floorspot.floors.queries import list_zones
from floorspot.floors.schemas import BuildingInput, FloorCreate, ZoneCreate
from floorspot.floors.service import create_building, create_floor
from floorspot.floors.zones import create_zone
from floorspot.organisations.creation import OrganisationCreate, create_organisation
from floorspot.organisations.members import add_members, update_member
from floorspot.organisations.models import MembershipRow
from floorspot.organisations.schemas import MemberCreate, MemberUpdate
from floorspot.resources.admin_schemas import ResourceCreate
from floorspot.resources.service import create_resources

FLOORS_DIRECTORY = Path(__file__).with_name("demo_floors")
PEOPLE_PATH = Path(__file__).with_name("demo_people.csv")
PENDING_INVITATION_EMAILS = ("erik.sandvik@example.com", "freya.walsh@example.com")


@dataclass(frozen=True)
class DemoFloor:
    name: str
    level: int
    file_stem: str


FLOORS_BY_BUILDING_NAME = {
    "Harbour House": (
        DemoFloor("Floor 3", 3, "harbour_house_3"),
        DemoFloor("Floor 4", 4, "harbour_house_4"),
    ),
    "Riverside Works": (DemoFloor("Ground floor", 0, "riverside_works_0"),),
}


async def seed_demo_office(session: AsyncSession, now: datetime) -> UUID:
    """Return the new organisation's id."""
    admin = await create_organisation(
        session,
        OrganisationCreate(
            name="Northwind Studio", timezone="Europe/Berlin", admin_email=ADMIN_EMAIL
        ),
    )
    for name, demo_floors in FLOORS_BY_BUILDING_NAME.items():
        building = await create_building(session, admin.org_id, BuildingInput(name=name))
        for demo_floor in demo_floors:
            await _seed_floor(session, admin.org_id, building.id, demo_floor, now)
    await _seed_people(session, admin)
    return admin.org_id


async def _seed_floor(
    session: AsyncSession, org_id: UUID, building_id: UUID, demo: DemoFloor, now: datetime
) -> None:
    layout = json.loads((FLOORS_DIRECTORY / f"{demo.file_stem}.json").read_bytes())
    upload = BytesIO((FLOORS_DIRECTORY / f"{demo.file_stem}.png").read_bytes())
    plan = await store_plan(session, org_id, await process_plan(upload), now)
    body = FloorCreate(
        building_id=building_id,
        name=demo.name,
        level=demo.level,
        plan_image_url=plan.url,
        width_m=layout["widthM"],
    )
    floor = await create_floor(session, org_id, body)
    for zone in layout["zones"]:
        await create_zone(session, org_id, ZoneCreate(floor_id=floor.id, **zone))
    resources = [ResourceCreate(floor_id=floor.id, **item) for item in layout["resources"]]
    await create_resources(session, org_id, resources)


async def _seed_people(session: AsyncSession, admin: MembershipRow) -> None:
    lines = PEOPLE_PATH.read_text(encoding="utf-8").splitlines()
    people = {person["email"]: person for person in csv.DictReader(lines)}
    members = await add_members(
        session, admin.org_id, [MemberCreate(**person) for person in people.values()]
    )
    await update_member(session, admin.org_id, admin.id, MemberUpdate(**people[admin.email]))

    zone_ids = {zone.name: zone.id for zone in await list_zones(session, admin.org_id)}
    for member in [admin, *members.values()]:
        member.share_location = people[member.email]["shareLocation"] == "true"
        member.home_zone_id = zone_ids.get(people[member.email]["homeZone"])
        member.has_signed_in = member.email not in PENDING_INVITATION_EMAILS
