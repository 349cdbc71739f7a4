from email_validator import EmailNotValidError, validate_email
from marshmallow import ValidationError, fields
from marshmallow.validate import Length

from milkslate import limits
from milkslate.errors import FieldErrorCode
from milkslate.fields import build_text_field
from milkslate.validation import RequestSchema


def _normalize_email(value: str) -> str:
    """Return the lowercase ASCII form, so that one mailbox has one account and one quota."""
    try:
        address = validate_email(value.strip(), allow_smtputf8=False, check_deliverability=False)
    except EmailNotValidError as error:
        raise ValidationError(FieldErrorCode.INVALID) from error
    # The email package decodes an RFC 2047 encoded word, which would redirect the mail.
    if "=?" in address.local_part:
        raise ValidationError(FieldErrorCode.INVALID)
    return f"{address.local_part}@{address.ascii_domain}".lower()


class CodeRequestSchema(RequestSchema):
    email = fields.String(
        validate=Length(max=limits.MAX_EMAIL_LENGTH, error=FieldErrorCode.TOO_LONG),
        post_load=_normalize_email,
    )


class CodeSignInSchema(CodeRequestSchema):
    code = build_text_field(max_length=limits.MAX_CODE_INPUT_LENGTH)


class PasswordSignInSchema(CodeRequestSchema):
    password = build_text_field(max_length=limits.MAX_PASSWORD_LENGTH)


class SignUpSchema(CodeSignInSchema):
    password = build_text_field(
        min_length=limits.MIN_PASSWORD_LENGTH, max_length=limits.MAX_PASSWORD_LENGTH
    )
