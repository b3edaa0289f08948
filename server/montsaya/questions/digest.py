"""Mails editors a count of the waiting questions. It quotes none, as mail outlives an account."""

import logging
from datetime import datetime, timedelta

from sqlalchemy import func, select, update

from montsaya.clock import LOCAL_TIME_ZONE, get_now
from montsaya.extensions import db
from montsaya.mail import send_mail
from montsaya.questions.models import Question, QuestionStatus
from montsaya.questions.queries import IS_WAITING, count_questions
from montsaya.settings import get_settings

logger = logging.getLogger(__name__)

REMINDER_INTERVAL = timedelta(days=1)

SUBJECT = "Mont Saya: စိစစ်ရန် မေးခွန်း {total_count} ခု / {total_count} waiting for review"
BODY = """\
စိစစ်ရန် မေးခွန်း {total_count} ခု စောင့်နေပါသည်။
အဖြေမူကြမ်း ရှိပြီး - {drafted_count}
မူကြမ်း မရှိသေး - {undrafted_count}
အကြာဆုံး မေးခွန်း - {oldest_at:%Y-%m-%d %H:%M} (မြန်မာစံတော်ချိန်)
မုန့်ဆရာ အက်ပ်ရှိ "နောက်ထပ်" မှ "တည်းဖြတ်သူ မုဒ်" ကို ဖွင့်ပါ။

Questions waiting for review: {total_count}
With a draft: {drafted_count}
Without a draft: {undrafted_count}
Oldest: {oldest_at:%Y-%m-%d %H:%M} (Myanmar time)
In Mont Saya, open More, then Editor mode.
"""


def send_digest_if_due() -> None:
    """A digest is due for a new question, and once a day for those that still wait."""
    recipients = get_settings().editor_emails
    now = get_now()
    is_due = Question.last_digest_at.is_(None) | (
        Question.last_digest_at <= now - REMINDER_INTERVAL
    )
    is_included = IS_WAITING & (Question.created_at <= now)
    oldest_at = db.session.scalar(select(func.min(Question.created_at)).where(is_included))
    if not recipients or oldest_at is None or count_questions(is_included, is_due) == 0:
        return

    total_count = count_questions(is_included)
    drafted_count = count_questions(is_included, Question.status == QuestionStatus.IN_REVIEW)
    db.session.close()
    try:
        send_mail(recipients, *format_digest(total_count, drafted_count, oldest_at))
    except OSError as error:
        logger.warning("Could not send the review digest: %r", error)
        return
    db.session.execute(update(Question).where(is_included).values(last_digest_at=now))
    db.session.commit()


def format_digest(total_count: int, drafted_count: int, oldest_at: datetime) -> tuple[str, str]:
    body = BODY.format(
        total_count=total_count,
        drafted_count=drafted_count,
        undrafted_count=total_count - drafted_count,
        oldest_at=oldest_at.astimezone(LOCAL_TIME_ZONE),
    )
    return SUBJECT.format(total_count=total_count), body
