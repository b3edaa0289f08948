"""Sign-in codes and their limits.

Every limit is one conditional UPDATE. Each transaction updates the phone's quota row first, and
that row lock orders concurrent requests for the same phone.
"""

import hmac
import logging
import secrets
from datetime import datetime, timedelta

from sqlalchemy import delete, exists, select, update
from sqlalchemy.dialects.postgresql import insert

from montsaya.auth.code_sender import CodeSenderError, get_code_sender
from montsaya.auth.models import Language, SignInCode, SignInQuota
from montsaya.clock import get_local_date, get_next_local_midnight, get_now
from montsaya.errors import ApiError, RetryLaterError
from montsaya.extensions import db
from montsaya.settings import get_settings

logger = logging.getLogger(__name__)

CODE_LENGTH = 6
CODE_LIFETIME = timedelta(minutes=5)
RESEND_INTERVAL = timedelta(seconds=60)
MAX_ATTEMPTS_PER_CODE = 5
MAX_CODES_PER_DAY = 10
MAX_WRONG_ATTEMPTS_PER_DAY = 30


def send_code(phone: str, language: Language) -> None:
    now = get_now()
    start_daily_quota(phone, now)
    count_send(phone, now)
    code = f"{secrets.randbelow(10**CODE_LENGTH):0{CODE_LENGTH}d}"
    stored_code = SignInCode(
        phone=phone, code_hash=hash_code(phone, code), expires_at=now + CODE_LIFETIME
    )
    db.session.add(stored_code)
    # A slow gateway must not hold the row lock or a pooled connection.
    db.session.commit()

    try:
        get_code_sender().send_code(phone, code, language)
    except CodeSenderError as error:
        logger.error("Could not send a sign-in code: %s", error)
        refund_send(stored_code, now)
        raise ApiError(503, "sms_unavailable", "The SMS gateway is unavailable.") from error


def consume_code(phone: str, code: str) -> None:
    """Use up the phone's codes if `code` is one of them, else raise. The caller commits."""
    now = get_now()
    start_daily_quota(phone, now)
    quota = count_daily_attempt(phone, now)
    live_codes = db.session.scalars(
        update(SignInCode)
        .where(
            SignInCode.phone == phone,
            SignInCode.expires_at > now,
            SignInCode.attempt_count < MAX_ATTEMPTS_PER_CODE,
        )
        .values(attempt_count=SignInCode.attempt_count + 1)
        .returning(SignInCode)
    ).all()
    if not live_codes:
        # Nothing is committed, so this request does not count as an attempt.
        if has_unexpired_code(phone, now):
            raise create_locked_error(quota)
        raise ApiError(400, "code_expired", "The phone has no unexpired code.")

    code_hash = hash_code(phone, code)
    if any(hmac.compare_digest(live_code.code_hash, code_hash) for live_code in live_codes):
        db.session.execute(delete(SignInCode).where(SignInCode.phone == phone))
        quota.wrong_attempt_count -= 1
        # The SMS arrived, so a second device need not wait for the resend interval.
        quota.resend_at = now
        return

    db.session.commit()
    attempts_left = MAX_ATTEMPTS_PER_CODE - min(live_code.attempt_count for live_code in live_codes)
    if quota.wrong_attempt_count >= MAX_WRONG_ATTEMPTS_PER_DAY:
        raise create_daily_limit_error(now)
    if attempts_left == 0:
        raise create_locked_error(quota)
    attempts_left = min(attempts_left, MAX_WRONG_ATTEMPTS_PER_DAY - quota.wrong_attempt_count)
    raise ApiError(400, "code_incorrect", "The code is incorrect.", {"attemptsLeft": attempts_left})


def hash_code(phone: str, code: str) -> str:
    key = get_settings().secret_key.get_secret_value().encode()
    return hmac.new(key, f"sign-in-code:{phone}:{code}".encode(), "sha256").hexdigest()


def start_daily_quota(phone: str, now: datetime) -> None:
    """Create the phone's quota row, or reset the counts of an earlier day, and lock it."""
    today = get_local_date(now)
    db.session.execute(
        insert(SignInQuota)
        .values(phone=phone, local_date=today, resend_at=now)
        .on_conflict_do_update(
            index_elements=[SignInQuota.phone],
            set_={"local_date": today, "sent_code_count": 0, "wrong_attempt_count": 0},
            where=SignInQuota.local_date < today,
        )
    )


def count_send(phone: str, now: datetime) -> None:
    has_daily_quota = (SignInQuota.sent_code_count < MAX_CODES_PER_DAY) & (
        SignInQuota.wrong_attempt_count < MAX_WRONG_ATTEMPTS_PER_DAY
    )
    counted_quota = db.session.scalar(
        update(SignInQuota)
        .where(SignInQuota.phone == phone, SignInQuota.resend_at <= now, has_daily_quota)
        .values(sent_code_count=SignInQuota.sent_code_count + 1, resend_at=now + RESEND_INTERVAL)
        .returning(SignInQuota)
    )
    if counted_quota is not None:
        return

    resend_at = db.session.scalar(
        select(SignInQuota.resend_at).where(SignInQuota.phone == phone, has_daily_quota)
    )
    if resend_at is None:
        raise create_daily_limit_error(now)
    message = f"A code was sent less than {RESEND_INTERVAL.seconds} seconds ago."
    raise RetryLaterError("resend_too_soon", message, resend_at)


def refund_send(stored_code: SignInCode, sent_at: datetime) -> None:
    """Undo `count_send`, so that a gateway outage does not use up the phone's quota."""
    db.session.execute(
        update(SignInQuota)
        .where(
            SignInQuota.phone == stored_code.phone,
            SignInQuota.resend_at == sent_at + RESEND_INTERVAL,
        )
        .values(sent_code_count=SignInQuota.sent_code_count - 1, resend_at=sent_at)
    )
    db.session.execute(delete(SignInCode).where(SignInCode.id == stored_code.id))
    db.session.commit()


def count_daily_attempt(phone: str, now: datetime) -> SignInQuota:
    """Count the attempt as wrong before the code is compared."""
    quota = db.session.scalar(
        update(SignInQuota)
        .where(
            SignInQuota.phone == phone,
            SignInQuota.wrong_attempt_count < MAX_WRONG_ATTEMPTS_PER_DAY,
        )
        .values(wrong_attempt_count=SignInQuota.wrong_attempt_count + 1)
        .returning(SignInQuota)
    )
    if quota is None:
        raise create_daily_limit_error(now)
    return quota


def has_unexpired_code(phone: str, now: datetime) -> bool:
    statement = select(exists().where(SignInCode.phone == phone, SignInCode.expires_at > now))
    return db.session.execute(statement).scalar_one()


def create_locked_error(quota: SignInQuota) -> RetryLaterError:
    message = f"The code is locked after {MAX_ATTEMPTS_PER_CODE} wrong attempts."
    return RetryLaterError("code_locked", message, quota.resend_at)


def create_daily_limit_error(now: datetime) -> RetryLaterError:
    message = (
        f"The phone reached its daily limit of {MAX_CODES_PER_DAY} codes"
        f" or {MAX_WRONG_ATTEMPTS_PER_DAY} wrong attempts."
    )
    return RetryLaterError("daily_limit_reached", message, get_next_local_midnight(now))
