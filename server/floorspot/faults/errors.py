from floorspot.errors import ConflictError


class FaultChangedError(ConflictError):
    """The `fault` detail holds the current state."""

    code = "fault_changed"
    message = "The fault's status differs from expectedStatus or already equals status."


class ResourceDeletedError(ConflictError):
    code = "resource_deleted"
    message = "The fault's resource is deleted, so its status is final."
