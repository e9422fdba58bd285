from datetime import date

from carrel.models.catalog import CopyStatus
from tests.factories.catalog import create_copy, create_item


async def create_item_with_copies(session):
    item = await create_item(
        session,
        authors=["Chris Okasaki"],
        year=1998,
        isbns=["0521631246"],
        call_number="QA76.9 .O35",
        subjects=["Data structures"],
    )
    await create_copy(session, item, status=CopyStatus.MISSING)
    await create_copy(session, item, status=CopyStatus.ON_LOAN, due_date=date(2027, 3, 20))
    await create_copy(session, item, status=CopyStatus.ON_LOAN, due_date=date(2027, 3, 5))
    await create_copy(session, item, location="Science stacks")
    return item


async def test_search_result_summarizes_availability(session, search):
    item = await create_item_with_copies(session)

    assert (await search("okasaki"))["items"] == [
        {
            "id": str(item.id),
            "title": "Purely Functional Data Structures",
            "originalTitle": None,
            "authors": ["Chris Okasaki"],
            "year": 1998,
            "isbn": "0521631246",
            "callNumber": "QA76.9 .O35",
            "subjects": ["Data structures"],
            "availability": {
                "copyCount": 4,
                "availableCount": 1,
                "onLoanCount": 2,
                "onHoldCount": 0,
                "earliestDueDate": "2027-03-05",
            },
        }
    ]


async def test_item_lists_available_copies_first_then_by_due_date(session, client):
    item = await create_item_with_copies(session)

    copies = (await client.get(f"/items/{item.id}")).json()["copies"]

    assert [(copy["location"], copy["status"], copy["dueDate"]) for copy in copies] == [
        ("Science stacks", "available", None),
        ("Main stacks", "onLoan", "2027-03-05"),
        ("Main stacks", "onLoan", "2027-03-20"),
        ("Main stacks", "missing", None),
    ]


async def test_unknown_item_is_not_found(client):
    response = await client.get("/items/999999")

    assert (response.status_code, response.json()["code"]) == (404, "item_not_found")


async def test_highlights_list_new_arrivals_by_year(session, client):
    for title, year in [("Older", 2001), ("Newest", 2026), ("Undated", None)]:
        await create_item(session, title, year=year)

    highlights = (await client.get("/catalog/highlights")).json()

    assert [item["title"] for item in highlights["newArrivals"]] == ["Newest", "Older", "Undated"]


async def test_highlights_list_subject_headings_by_frequency(session, client):
    await create_item(session, subjects=["Korea — History"])
    await create_item(session, subjects=["Poetry", "Korea — Economy"])

    assert (await client.get("/catalog/highlights")).json()["subjects"] == ["Korea", "Poetry"]
