from carrel.core.errors import InvalidRequestError


def clean_name(text: str, description: str, max_length: int) -> str:
    """Collapse whitespace. `description` starts the error message, which staff see."""
    name = " ".join(text.split())
    if not 1 <= len(name) <= max_length or "\x00" in name:
        raise InvalidRequestError(f"{description} must have 1 to {max_length} characters")
    return name
