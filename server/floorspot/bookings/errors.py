"""One error for each reason to refuse a booking operation."""

from floorspot.errors import ConflictError, DomainError


class BookingRuleError(DomainError):
    """The request breaks a rule, whatever other bookings exist."""

    status_code = 422


class BookingTooShortError(BookingRuleError):
    code = "booking_too_short"
    message = "end must be at least minMinutes after start."


class BookingTooLongError(BookingRuleError):
    code = "booking_too_long"
    message = "end must be at most maxMinutes after start."


class StartNotOnStepError(BookingRuleError):
    code = "start_not_on_step"
    message = "start must be a multiple of stepMinutes."


class StartInPastError(BookingRuleError):
    code = "start_in_past"
    message = "start must not precede earliestStart, the current step."


class StartTooFarAheadError(BookingRuleError):
    code = "start_too_far_ahead"
    message = "start must be on or before lastDate in the organisation's timezone."


class SwitchRequiresDeskError(BookingRuleError):
    code = "switch_requires_desk"
    message = "Both the booked resource and resourceId must be desks."


class SwitchToSameDeskError(BookingRuleError):
    code = "switch_to_same_desk"
    message = "resourceId must differ from the booked desk."


class ResourceConflictError(ConflictError):
    code = "resource_conflict"
    message = "Another booking of the resource overlaps the interval."


class DeskConflictError(ConflictError):
    code = "desk_conflict"
    message = "The member's booking of another desk overlaps the interval."


class ResourceOutOfServiceError(ConflictError):
    code = "resource_out_of_service"
    message = "The resource's status is outOfService."


class ResourceNotBookableError(ConflictError):
    code = "resource_not_bookable"
    message = "The resource's bookable flag is false."


class CheckInNotOpenError(ConflictError):
    code = "check_in_not_open"
    message = "Check-in opens at checkInWindowStart."


class CheckInClosedError(ConflictError):
    code = "check_in_closed"
    message = "Check-in closed at checkInWindowEnd, and the booking is auto-released."


class AlreadyCheckedInError(ConflictError):
    code = "already_checked_in"
    message = "The booking's state is already checkedIn."


class BookingEndedError(ConflictError):
    code = "booking_ended"
    message = "The booking's state must be booked or checkedIn."


class NoRoomAvailableError(ConflictError):
    code = "no_room_available"
    message = "No room in the building is free from now for the length of a panic booking."


class NoRoomsError(ConflictError):
    code = "no_rooms"
    message = "The organisation has no bookable room in service."
