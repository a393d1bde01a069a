from io import BytesIO

import pytest
from PIL import ExifTags, Image, ImageColor, ImageDraw, ImageOps, PngImagePlugin

from floorspot.files import images
from floorspot.files.errors import CorruptImageError, ImageTooLargeError, UnsupportedImageError

WALL_PIXEL = (5, 10)
FLOOR_PIXEL = (35, 10)


def draw_plan(mode, wall, floor):
    image = Image.new(mode, (40, 20), floor)
    image.paste(Image.new(mode, (16, 20), wall))
    return image


def save_image(image, image_format="PNG", **options):
    file = BytesIO()
    image.save(file, image_format, **options)
    file.seek(0)
    return file


def assert_legible(file):
    grayscale = images.decode_image(file).pixels.convert("L")
    assert grayscale.getpixel(WALL_PIXEL) < 80
    assert grayscale.getpixel(FLOOR_PIXEL) > 240


@pytest.mark.parametrize(
    ("image_format", "mode"),
    [
        *[("PNG", mode) for mode in ("1", "L", "LA", "P", "RGB", "RGBA")],
        *[("JPEG", mode) for mode in ("L", "RGB", "CMYK")],
        *[("WEBP", mode) for mode in ("RGB", "RGBA")],
    ],
)
def test_every_colour_mode_is_legible(image_format, mode):
    assert_legible(save_image(draw_plan("RGB", "black", "white").convert(mode), image_format))


def test_16_bit_gray_lines_are_not_clipped_to_white():
    assert_legible(save_image(draw_plan("I;16", 9000, 65535)))


@pytest.mark.parametrize(
    ("mode", "wall", "floor", "options"),
    [
        ("RGBA", (0, 0, 0, 255), (0, 0, 0, 0), {}),
        ("LA", (0, 255), (0, 0), {}),
        ("RGB", (30, 30, 30), (0, 0, 0), {"transparency": (0, 0, 0)}),
        ("L", 30, 0, {"transparency": 0}),
        ("I;16", 9000, 0, {"transparency": 0}),
    ],
)
def test_transparent_background_becomes_white(mode, wall, floor, options):
    assert_legible(save_image(draw_plan(mode, wall, floor), **options))


def test_transparent_palette_entry_becomes_white():
    assert_legible(save_image(draw_plan("RGBA", (0, 0, 0, 255), (0, 0, 0, 0)).quantize()))


@pytest.mark.parametrize("orientation", range(1, 9))
def test_exif_orientation_is_applied(orientation):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    upload = save_image(Image.effect_noise((4, 2), 80).convert("RGB"), exif=exif)
    expected = ImageOps.exif_transpose(Image.open(upload))

    decoded = images.decode_image(upload)

    assert (decoded.source_width_px, decoded.source_height_px) == expected.size
    assert decoded.pixels.tobytes() == expected.tobytes()


def test_malformed_exif_tag_does_not_prevent_rotation():
    exif = Image.Exif()
    exif.update({ExifTags.Base.Orientation: 6, ExifTags.Base.Make: "Cam"})
    # Turns the text tag Make (0x010F) into the numeric tag XResolution (0x011A).
    malformed_exif = exif.tobytes().replace(b"\x01\x0f", b"\x01\x1a")

    decoded = images.decode_image(save_image(draw_plan("RGB", 0, 255), "WEBP", exif=malformed_exif))

    assert decoded.pixels.size == (20, 40)


@pytest.mark.filterwarnings("ignore:Corrupt EXIF data")
@pytest.mark.parametrize("image_format", ["PNG", "JPEG", "WEBP"])
@pytest.mark.parametrize("block", [b"garbage!", b"II*\0", b"II*\0\xff\xff\xff\xff"])
def test_malformed_exif_block_is_ignored(image_format, block):
    plan = draw_plan("RGB", "black", "white")

    assert_legible(save_image(plan, image_format, exif=b"Exif\0\0" + block, dpi=(72, 72)))


def test_png_with_a_large_compressed_text_chunk_is_accepted():
    chunks = PngImagePlugin.PngInfo()
    chunks.add_text("mxGraphModel", "a" * 2_000_000, zip=True)

    assert_legible(save_image(draw_plan("RGB", "black", "white"), pnginfo=chunks))


def test_metadata_is_removed():
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitudeRef: "N"}
    upload = save_image(draw_plan("L", 0, 255), "JPEG", exif=exif, comment="private")

    output = images.encode_image(images.decode_image(upload).pixels)

    assert dict(Image.open(BytesIO(output)).getexif()) == {}
    assert b"private" not in output


def test_large_image_is_downscaled_and_reports_its_source_size():
    decoded = images.decode_image(save_image(Image.new("L", (8192, 100))))

    assert decoded.pixels.size == (4096, 50)
    assert (decoded.source_width_px, decoded.source_height_px) == (8192, 100)


@pytest.mark.parametrize("mode", ["1", "P"])
@pytest.mark.parametrize("line_x", [100, 101])
def test_one_pixel_line_survives_downscaling(mode, line_x):
    plan = Image.new("L", (8192, 20), "white")
    ImageDraw.Draw(plan).line((line_x, 0, line_x, 20), "black")

    darkest, _ = (
        images.decode_image(save_image(plan.convert(mode))).pixels.convert("L").getextrema()
    )

    assert darkest < 180


def test_image_above_the_pixel_limit_is_refused_from_its_header():
    header = save_image(Image.new("1", (10_001, 10_000))).read(100)

    with pytest.raises(ImageTooLargeError):
        images.decode_image(BytesIO(header))


def test_image_that_would_scale_to_zero_height_is_refused():
    with pytest.raises(CorruptImageError):
        images.decode_image(save_image(Image.new("L", (60_000, 1))))


@pytest.mark.parametrize("content", [b"", b"%PDF-1.7\n", b"<svg/>", b"GIF89a"])
def test_other_formats_are_refused(content):
    with pytest.raises(UnsupportedImageError):
        images.decode_image(BytesIO(content))


@pytest.mark.parametrize("image_format", ["PNG", "JPEG", "WEBP"])
def test_truncated_image_is_refused(image_format):
    content = save_image(Image.effect_noise((64, 64), 80), image_format).read()

    with pytest.raises(CorruptImageError):
        images.decode_image(BytesIO(content[: len(content) // 2]))


@pytest.mark.parametrize(("wall", "floor"), [("black", "white"), ("#bbb", "#eee")])
def test_dark_rendition_uses_the_app_colours_at_full_contrast(wall, floor):
    rendition = images.create_dark_rendition(draw_plan("RGB", wall, floor))

    assert rendition.getpixel(WALL_PIXEL) == pytest.approx(ImageColor.getrgb("#B9A5CA"), abs=1)
    assert rendition.getpixel(FLOOR_PIXEL) == pytest.approx(ImageColor.getrgb("#2B2133"), abs=1)
