"""Uses the back office over HTTP as a browser would, and reads its pages."""

from lxml import html

from dev.demo.staff import STAFF_PASSWORD, STAFF_USERNAME


def get_texts(response, xpath):
    """Return the text of each element that `xpath` matches, with whitespace collapsed."""
    elements = html.fromstring(response.text).xpath(xpath)
    return [" ".join(" ".join(element.itertext()).split()) for element in elements]


def get_text(response):
    (text,) = get_texts(response, "//main")
    return text


def get_rows(response):
    return get_texts(response, "//tbody/tr")


def get_field_value(response, name):
    return html.fromstring(response.text).xpath(f"//input[@name='{name}']/@value")[0]


class StaffClient:
    """Paths are relative to /admin. Redirects are followed."""

    def __init__(self, client):
        self.client = client
        self.csrf_token = None

    async def get(self, path, **params):
        return await self.client.get(f"/admin{path}", params=params or None, follow_redirects=True)

    async def post(self, path, files=None, **fields):
        data = {"csrf_token": self.csrf_token, **fields}
        return await self.client.post(
            f"/admin{path}", data=data, files=files, follow_redirects=True
        )

    async def sign_in(self, username=STAFF_USERNAME, password=STAFF_PASSWORD, query=""):
        self.csrf_token = get_field_value(await self.get("/login"), "csrf_token")
        response = await self.post(f"/login{query}", username=username, password=password)
        self.csrf_token = get_field_value(response, "csrf_token")
        return response

    async def upload(self, kind, content, file_name="upload.csv", **fields):
        files = {"file": (file_name, content)}
        return await self.post("/imports/new", files, kind=kind, **fields)
