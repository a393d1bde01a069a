"""Domain errors. `error_handlers` turns each into `{code, message, ...details}`."""

from pydantic.alias_generators import to_camel


class DomainError(Exception):
    """Base class. Keyword arguments become camelCase members of the response body."""

    status_code = 400
    code = "bad_request"
    message = "The request cannot be processed."

    def __init__(self, message: str | None = None, **details: object) -> None:
        self.message = message or self.message
        self.details = {to_camel(name): value for name, value in details.items()}
        super().__init__(self.message)


class UnauthenticatedError(DomainError):
    status_code = 401
    code = "unauthenticated"
    message = "The bearer token is missing, invalid, expired or revoked."


class ForbiddenError(DomainError):
    status_code = 403
    code = "forbidden"
    message = "The member's role does not permit this operation."


class NotFoundError(DomainError):
    status_code = 404
    code = "not_found"
    message = "The requested object does not exist."


class ConflictError(DomainError):
    status_code = 409
    code = "conflict"
    message = "The request conflicts with the stored state."


class PayloadTooLargeError(DomainError):
    status_code = 413
    code = "payload_too_large"
    message = "The request body exceeds the size limit of this route."


class ValidationFailedError(DomainError):
    """`fields` maps camelCase field names to codes: `fields={"widthM": "too_small"}`."""

    status_code = 422
    code = "validation_failed"
    message = "The request has invalid fields."


class RateLimitedError(DomainError):
    status_code = 429
    code = "rate_limited"
    message = "The request limit is exceeded."


class ServiceUnavailableError(DomainError):
    status_code = 503
    code = "service_unavailable"
    message = "The database is unavailable. Retry the request."
