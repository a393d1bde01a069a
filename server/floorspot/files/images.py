"""Decoding and re-encoding of uploaded images. These functions block: call them in a thread."""

import struct
from dataclasses import dataclass
from io import BytesIO
from typing import BinaryIO

from PIL import ExifTags, Image, ImageOps, PngImagePlugin, UnidentifiedImageError

from floorspot.files.errors import CorruptImageError, ImageTooLargeError, UnsupportedImageError

ACCEPTED_FORMATS = ("PNG", "JPEG", "WEBP")
MAX_PIXEL_COUNT = 100_000_000
MAX_SIDE_PX = 4096
OUTPUT_CONTENT_TYPE = "image/jpeg"
DARK_LINE_COLOUR = "#B9A5CA"
DARK_BACKGROUND_COLOUR = "#2B2133"

# `ImageOps.exif_transpose` also rewrites the other tags, and fails on any malformed one.
TRANSPOSITIONS_BY_ORIENTATION = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_270,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_90,
}
AXIS_SWAPPING_ORIENTATIONS = (5, 6, 7, 8)

# `decode_image` enforces MAX_PIXEL_COUNT, which is above Pillow's own warning threshold.
Image.MAX_IMAGE_PIXELS = None
# Diagram editors embed their source in one text chunk, which can exceed the default of 1 MiB.
PngImagePlugin.MAX_TEXT_CHUNK = PngImagePlugin.MAX_TEXT_MEMORY


@dataclass(frozen=True)
class DecodedImage:
    """Upright, opaque RGB pixels, and the upright size that the upload had before downscaling."""

    pixels: Image.Image
    source_width_px: int
    source_height_px: int


def decode_image(upload: BinaryIO) -> DecodedImage:
    """Decode a PNG, JPEG or WebP file to at most MAX_SIDE_PX a side."""
    try:
        source = Image.open(upload, formats=ACCEPTED_FORMATS)
        width, height = source.size
        if width * height > MAX_PIXEL_COUNT:
            raise ImageTooLargeError(
                f"The image has {width} x {height} pixels; the limit is {MAX_PIXEL_COUNT}."
            )
        if max(width, height) > min(width, height) * MAX_SIDE_PX:
            raise CorruptImageError(
                f"An image of {width} x {height} pixels is too narrow to scale."
            )
        image = _convert_to_resizable_mode(source)
        image.thumbnail((MAX_SIDE_PX, MAX_SIDE_PX), Image.Resampling.HAMMING, reducing_gap=1)
        image = _flatten_on_white(image)
    except UnidentifiedImageError as error:
        raise UnsupportedImageError("The file is not a PNG, JPEG or WebP image.") from error
    except (IndexError, OSError, SyntaxError, ValueError) as error:
        raise CorruptImageError(f"The image data cannot be decoded: {error}") from error
    orientation = _read_orientation(source)
    if orientation in TRANSPOSITIONS_BY_ORIENTATION:
        image = image.transpose(TRANSPOSITIONS_BY_ORIENTATION[orientation])
    if orientation in AXIS_SWAPPING_ORIENTATIONS:
        width, height = height, width
    return DecodedImage(image, width, height)


def create_dark_rendition(image: Image.Image) -> Image.Image:
    """Map the darkest tone to the app's line colour and the lightest to its floor colour."""
    grayscale = ImageOps.autocontrast(image.convert("L"))
    return ImageOps.colorize(grayscale, black=DARK_LINE_COLOUR, white=DARK_BACKGROUND_COLOUR)


def encode_image(image: Image.Image) -> bytes:
    """Encode as JPEG without chroma subsampling, which would blur thin coloured lines."""
    output = BytesIO()
    image.save(output, "JPEG", quality=88, subsampling="4:4:4")
    return output.getvalue()


def _read_orientation(image: Image.Image) -> int | None:
    """Return the EXIF orientation, or None if the EXIF block is absent or malformed."""
    try:
        return image.getexif().get(ExifTags.Base.Orientation)
    except (SyntaxError, ValueError, struct.error):
        return None


def _convert_to_resizable_mode(image: Image.Image) -> Image.Image:
    """Pillow resizes 1-bit and palette images by nearest neighbour, which drops thin lines."""
    if image.mode == "I;16":
        image = _reduce_bit_depth(image)
    if image.has_transparency_data and image.mode not in ("RGBA", "LA"):
        return image.convert("RGBA")
    if image.mode == "1":
        return image.convert("L")
    if image.mode == "P":
        return image.convert("RGB")
    return image


def _reduce_bit_depth(image: Image.Image) -> Image.Image:
    """Scale 16-bit grayscale to 8 bits; `convert` alone clips every value above 255 to white."""
    reduced = image.point(lambda value: value / 256).convert("L")
    if "transparency" in image.info:
        reduced.info["transparency"] = image.info["transparency"] // 256
    return reduced


def _flatten_on_white(image: Image.Image) -> Image.Image:
    """Copy the pixels to a new image, which also leaves all metadata behind."""
    background = Image.new("RGB", image.size, "white")
    background.paste(image, mask=image if image.has_transparency_data else None)
    return background
