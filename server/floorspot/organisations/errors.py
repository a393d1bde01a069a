from floorspot.errors import ConflictError, DomainError


class AlreadyMemberError(ConflictError):
    code = "already_member"
    message = "email already belongs to a member of this organisation."


class LastAdminError(ConflictError):
    code = "last_admin"
    message = "An admin cannot be demoted or removed until another admin has signed in."


class TooManyAddressesError(DomainError):
    status_code = 422
    code = "too_many_addresses"
