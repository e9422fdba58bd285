"""Turns Koha's refusal codes into the member's words."""

import re

import httpx

from carrel.library_system.errors import LibrarySystemRefusalError
from carrel.library_system.koha.replies import parse_error

# Each entry: Carrel's code and message, then Koha's codes in lower case without underscores.
RefusalTable = dict[tuple[str, str], set[str]]

ACCOUNT_BLOCKED = ("account_blocked", "Your account is blocked. Ask at the library desk")
FEES_OWED = ("fees_owed", "You have unpaid fees. Ask at the library desk")

RENEWAL_REFUSALS: RefusalTable = {
    ("max_renewals_reached", "This loan has no renewals left"): {"toomany"},
    ("loan_overdue", "Return your overdue items before you extend a loan"): {"overdue"},
    ("reserved_by_others", "Someone else has asked for this item, so it can't be extended"): {
        "onreserve",
        "recalled",
        "booked",
    },
    ("renewal_too_early", "It's too early to extend. Try again nearer the due date"): {"toosoon"},
    ("renewal_at_desk_only", "Bring this item to the library desk to extend it"): {"toounseen"},
    ("not_renewable", "This item can't be extended"): {
        "onsitecheckout",
        "itemdeniedrenewal",
        "autotoolate",
    },
    ACCOUNT_BLOCKED: {"restriction", "autoaccountexpired"},
    FEES_OWED: {"autotoomuchoweing"},
}
OTHER_RENEWAL_REFUSAL = ("renewal_refused", "This loan can't be extended. Ask at the library desk")

HOLD_REFUSALS: RefusalTable = {
    ("hold_limit_reached", "You've reached the library's limit on holds"): {
        "toomanyreserves",
        "holdlimit",
    },
    ("daily_hold_limit_reached", "You've reached today's limit on holds. Try again tomorrow"): {
        "toomanyreservestoday"
    },
    ("already_on_hold", "You already have a hold on this item"): {
        "toomanyholdsforthisrecord",
        "itemalreadyonhold",
        "recall",
    },
    ("already_on_loan", "You already have this item on loan"): {"alreadypossession"},
    ("not_holdable", "The library doesn't take holds on this item"): {
        "noreservesallowed",
        "notreservable",
        "damaged",
        "agerestricted",
        "noitems",
        "noitemavailable",
    },
    ("wrong_branch", "This item can't be sent to your library. Ask at the library desk"): {
        "cannotreservefromotherbranches",
        "branchnotinholdgroup",
        "thesuppliedpickuplocationisnotvalid",
    },
    ACCOUNT_BLOCKED: {"expired", "restricted", "badaddress", "cardlost"},
    FEES_OWED: {"debtlimit"},
}
OTHER_HOLD_REFUSAL = ("hold_refused", "This hold can't be placed. Ask at the library desk")

# "Renewal not authorized (too_many)" and "Hold cannot be placed. Reason: notReservable".
CODE_IN_TEXT = re.compile(r"(?:\(|Reason: )(\w*)")


def normalize_code(code: str) -> str:
    return re.sub("[^a-z]", "", code.lower())


def build_refusal(
    response: httpx.Response, table: RefusalTable, default: tuple[str, str]
) -> LibrarySystemRefusalError:
    reply = parse_error(response)
    match = CODE_IN_TEXT.search(reply.error)
    koha_codes = {
        normalize_code(reply.error_code or ""),
        normalize_code(match[1] if match else reply.error),
    }
    refusal = next((refusal for refusal, codes in table.items() if codes & koha_codes), default)
    return LibrarySystemRefusalError(*refusal)
