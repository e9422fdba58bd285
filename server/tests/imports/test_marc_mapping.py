import pytest

from carrel.imports.errors import InvalidRecordError
from carrel.imports.marc.mapping import map_record
from tests.factories.marc import build_marc_record


def map_lines(*lines):
    return map_record(build_marc_record(*lines, "245 $aTitle"), "1")


@pytest.mark.parametrize(
    ("field", "expected_title"),
    [
        ("$aMuted modernists :$bthe struggle /$cby A. Author.", "Muted modernists: the struggle"),
        ("$aThe educational circular.", "The educational circular"),
        ("$aCan you forgive her? /$cTrollope.", "Can you forgive her?"),
        ("$aEffective C++ /", "Effective C++"),
        ("$aMade in the U.S.A.", "Made in the U.S.A."),
        ("$aAnd then ...", "And then ..."),
        ("$aWorks.$nVolume 2,$pPoems.", "Works. Volume 2. Poems"),
        ("$aHamlet$h[videorecording] /", "Hamlet"),
        ("$kPapers,$f1917-1948.", "Papers, 1917-1948"),
        ("$aPe\u0301rigord \x1b\n guide.", "Périgord guide"),
    ],
)
def test_title_loses_cataloging_punctuation(field, expected_title):
    assert map_lines(f"245 {field}").title == expected_title


def test_record_without_title_is_rejected():
    with pytest.raises(InvalidRecordError, match="no title"):
        map_record(build_marc_record("100 $aSmith, Ann."), "1")


def test_authors_keep_initials_and_lose_dates_and_roles():
    record = map_lines(
        "100 $aKnuth, Donald E.,$d1938-$eauthor.", "700 $aGraham, Ronald.", "700 $aGraham, Ronald."
    )

    assert record.authors == ["Knuth, Donald E.", "Graham, Ronald"]


def test_subject_subdivisions_are_joined():
    assert map_lines("650 $aKorea$xHistory$y1945-.").subjects == ["Korea — History — 1945-"]


def test_isbns_lose_qualifiers_and_omit_cancelled_numbers():
    record = map_lines("020 $a0-8065-1328-4 (pbk.)", "020 $a043942089x$qv. 2", "020 $z0521631246")

    assert record.isbns == ["0806513284", "043942089X"]


def test_isbns_repeated_in_one_field_are_all_kept():
    assert map_lines("020 $a0806513284$a043942089X").isbns == ["0806513284", "043942089X"]


@pytest.mark.parametrize(
    ("lines", "expected_year"),
    [
        (["008 850101s1984", "260 $c1990."], 1984),
        (["008 850101s19uu", "260 $c[c1962]"], 1962),
        (["008 850101s9999"], None),
        (["260 $c[19--?]"], None),
    ],
)
def test_year_comes_from_the_fixed_field_or_the_imprint(lines, expected_year):
    assert map_lines(*lines).year == expected_year


def test_original_script_fields_follow_their_links():
    record = map_lines("880 $6245-01$a자료구조 /", "880 $6100-02$a문병로.", "880 $aUnlinked.")

    assert record.original_title == "자료구조"
    assert record.original_authors == ["문병로"]
    assert record.other_titles == ["Unlinked"]
