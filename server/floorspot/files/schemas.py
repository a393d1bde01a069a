from floorspot.schemas import Schema


class PlanImage(Schema):
    """The pixel sizes are those of the upright upload; the served images may be downscaled."""

    url: str
    dark_url: str
    width_px: int
    height_px: int
