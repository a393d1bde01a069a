"""The complete schema: importing a models module registers its tables."""

from sqlmodel import SQLModel

import floorspot.auth.models
import floorspot.bookings.models
import floorspot.faults.models
import floorspot.files.models
import floorspot.floors.models
import floorspot.idempotency.models
import floorspot.notifications.models
import floorspot.organisations.models
import floorspot.resources.models  # noqa: F401

metadata = SQLModel.metadata
