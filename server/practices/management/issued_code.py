from core.types import Row


def format_issued_code(practice_code: str, issued_code: Row) -> str:
    return (
        f"Practice code:   {practice_code}\n"
        f"Username:        {issued_code['username']}\n"
        f"Activation code: {issued_code['code']}\n"
        f"Expires:         {issued_code['expires_at']:%Y-%m-%d %H:%M} UTC"
    )
