"""Refusals at the circulation desk. The messages are for staff."""

from carrel.core.errors import ConflictError, NotFoundError


class CopyNotFoundError(NotFoundError):
    code = "copy_not_found"

    def __init__(self, barcode: str) -> None:
        super().__init__(f"No copy has the barcode {barcode}")


class MirroredCopyError(ConflictError):
    code = "copy_mirrored"
    message = "This copy circulates in the library system. Use its circulation desk"


class BorrowerSuspendedError(ConflictError):
    code = "borrower_suspended"
    message = "This member is suspended and can't borrow"


class CopyOnLoanError(ConflictError):
    code = "copy_on_loan"
    message = "This copy is already on loan. Check it in first"


class CopyNotForLoanError(ConflictError):
    code = "copy_not_for_loan"
    message = "This copy is not for loan"


class CopyHeldError(ConflictError):
    code = "copy_held"

    def __init__(self, name: str, library_id: str) -> None:
        super().__init__(f"This copy is on the hold shelf for {name} ({library_id})")
