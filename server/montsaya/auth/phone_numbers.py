"""Myanmar mobile numbers, as people type and paste them."""

import re
import unicodedata

import phonenumbers

MYANMAR_COUNTRY_CODE = 95
SEPARATORS = re.compile(r"[\s().\-\u2010-\u2015]")
# The sign-in field already shows +95, so a pasted number can repeat it.
REPEATED_COUNTRY_CODE = re.compile(r"^\+95(?=\+95)")


def normalize_phone_number(text: str) -> str | None:
    """Return the E.164 form of a Myanmar mobile number, or None if `text` is not one."""
    visible_text = "".join(char for char in text if unicodedata.category(char) != "Cf")
    compact_text = REPEATED_COUNTRY_CODE.sub("", SEPARATORS.sub("", visible_text))
    if not compact_text.removeprefix("+").isdecimal():
        return None

    try:
        number = phonenumbers.parse(compact_text, "MM")
    except phonenumbers.NumberParseException:
        return None
    is_mobile = phonenumbers.number_type(number) == phonenumbers.PhoneNumberType.MOBILE
    if number.country_code != MYANMAR_COUNTRY_CODE or not is_mobile:
        return None
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)
