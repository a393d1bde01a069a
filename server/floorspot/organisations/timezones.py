"""The timezones that an admin chooses from: one or more per country, without legacy aliases."""

from datetime import datetime, timedelta
from functools import cache
from importlib.resources import files
from zoneinfo import ZoneInfo

from floorspot.organisations.schemas import TimezoneOption


def list_timezones(now: datetime) -> list[TimezoneOption]:
    return [
        TimezoneOption(
            name=name, country=country, utc_offset_minutes=_get_offset_minutes(zone, now)
        )
        for name, (zone, country) in _load_zones().items()
    ]


def _get_offset_minutes(zone: ZoneInfo, now: datetime) -> int:
    return (now.astimezone(zone).utcoffset() or timedelta()) // timedelta(minutes=1)


@cache
def _load_zones() -> dict[str, tuple[ZoneInfo, str]]:
    country_names = {row[0]: row[1] for row in _read_table("iso3166.tab")}
    countries = {name: country_names[code] for code, _, name, *_ in _read_table("zone.tab")}
    countries["UTC"] = ""
    return {name: (ZoneInfo(name), countries[name]) for name in sorted(countries)}


def _read_table(file_name: str) -> list[list[str]]:
    lines = files("tzdata.zoneinfo").joinpath(file_name).read_text(encoding="utf-8").splitlines()
    return [line.split("\t") for line in lines if not line.startswith("#")]
