from floorspot.errors import DomainError, PayloadTooLargeError


class ImageTooLargeError(PayloadTooLargeError):
    code = "image_too_large"


class UnsupportedImageError(DomainError):
    status_code = 415
    code = "unsupported_image"


class CorruptImageError(DomainError):
    status_code = 422
    code = "corrupt_image"
