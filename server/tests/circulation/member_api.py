class MemberApi:
    """One member's loan and hold requests. The `list_` and `get_` methods expect success."""

    def __init__(self, client, member, build_auth_headers):
        self.client = client
        self.member = member
        self.build_auth_headers = build_auth_headers

    async def send_request(self, method, path, **options):
        headers = self.build_auth_headers(self.member) if self.member else {}
        return await self.client.request(method, path, headers=headers, **options)

    async def get_json(self, path, **params):
        return (await self.send_request("GET", path, params=params)).raise_for_status().json()

    async def list_loans(self):
        return await self.get_json("/me/loans")

    async def list_holds(self):
        return await self.get_json("/me/holds")

    async def get_only_loan(self):
        (loan,) = await self.list_loans()
        return loan

    async def get_only_hold(self):
        (hold,) = await self.list_holds()
        return hold

    async def get_history(self, **params):
        return await self.get_json("/me/history", **params)

    async def get_hold_state(self, item):
        return await self.get_json(f"/items/{item.id}/hold-state")

    async def get_copies(self, item):
        return (await self.get_json(f"/items/{item.id}"))["copies"]

    async def extend_loan(self, loan):
        return await self.send_request("POST", f"/loans/{loan['id']}/extend")

    async def extend_only_loan(self):
        return await self.extend_loan(await self.get_only_loan())

    async def place_hold(self, item):
        return await self.send_request("POST", "/holds", json={"itemId": str(item.id)})

    async def cancel_hold(self, hold):
        return await self.send_request("DELETE", f"/holds/{hold['id']}")


def get_refusal(response):
    return response.status_code, response.json()["code"]
