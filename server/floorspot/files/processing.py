"""Turns uploads into storable images, off the event loop.

Commit the session before awaiting these functions, so that no connection is held meanwhile.
"""

import asyncio
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from typing import BinaryIO

from floorspot.files.images import create_dark_rendition, decode_image, encode_image

MAX_IMAGE_BYTES = 25 * 1024 * 1024
MAX_UPLOAD_BODY_BYTES = MAX_IMAGE_BYTES + 64 * 1024
"""The `max_body_size` of upload routes: one image and the multipart framing."""

# One image at a time bounds a worker's memory: 100 megapixels decode to 400 MB.
_executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="image")


@dataclass(frozen=True)
class ProcessedImage:
    content: bytes
    width_px: int
    height_px: int


@dataclass(frozen=True)
class ProcessedPlan:
    original: ProcessedImage
    dark: ProcessedImage


async def process_photo(upload: BinaryIO) -> ProcessedImage:
    return await asyncio.wrap_future(_executor.submit(_convert_photo, upload))


async def process_plan(upload: BinaryIO) -> ProcessedPlan:
    return await asyncio.wrap_future(_executor.submit(_convert_plan, upload))


def _convert_photo(upload: BinaryIO) -> ProcessedImage:
    image = decode_image(upload)
    return ProcessedImage(encode_image(image.pixels), image.source_width_px, image.source_height_px)


def _convert_plan(upload: BinaryIO) -> ProcessedPlan:
    image = decode_image(upload)
    size = (image.source_width_px, image.source_height_px)
    return ProcessedPlan(
        original=ProcessedImage(encode_image(image.pixels), *size),
        dark=ProcessedImage(encode_image(create_dark_rendition(image.pixels)), *size),
    )
