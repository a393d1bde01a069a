from io import BytesIO

from PIL import Image


def create_png(size=(40, 30)):
    content = BytesIO()
    Image.new("L", size, "white").save(content, "PNG")
    return content.getvalue()


def upload_plan(client, headers, size=(40, 30)):
    files = {"file": ("plan.png", create_png(size), "image/png")}
    return client.post("/admin/plan-images", files=files, headers=headers).raise_for_status().json()
