from floorspot.errors import ConflictError, DomainError


class OutsidePlanError(DomainError):
    status_code = 422
    code = "outside_plan"


class InvalidPolygonError(DomainError):
    status_code = 422
    code = "invalid_polygon"
    message = "polygon must enclose an area and must not cross itself."


class DuplicateIdError(ConflictError):
    code = "duplicate_id"
    message = "An object with the given id already exists."


class HasActiveBookingsError(ConflictError):
    code = "has_active_bookings"
    message = "This change is refused while running or future bookings exist."
