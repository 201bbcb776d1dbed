from collections import Counter
from decimal import ROUND_HALF_UP, Decimal

from tickmark.members.models import MemberStatus
from tickmark.organisations.access import Access
from tickmark.reports.context import ReportContext
from tickmark.reports.rendering import render_html
from tickmark.training.models import TrainingSession
from tickmark.training.queries import get_session_detail


def _round_rating(rating: float) -> Decimal:
    # As JavaScript's toFixed does in the app: 4.25 is 4.3, where round() gives 4.2.
    return Decimal(rating).quantize(Decimal("0.1"), ROUND_HALF_UP)


def render_training_record(
    access: Access, context: ReportContext, training: TrainingSession
) -> str:
    detail = get_session_detail(access, training)
    members = context.members
    # The attendance list: the invited people who are still members, and anyone with a mark.
    presence = {
        user_id: None
        for user_id in training.invited_ids
        if members[user_id].status == MemberStatus.ACTIVE
    } | {mark.user_id: mark.present for mark in detail.attendance if mark.present is not None}
    feedback = [item for item in detail.feedback if presence.get(item.user_id)]
    return render_html(
        "training_record.html",
        context,
        training=detail,
        participants=sorted(
            ((members[user_id], present) for user_id, present in presence.items()),
            key=lambda participant: participant[0].display_name.casefold(),
        ),
        present_count=sum(map(bool, presence.values())),
        feedback=feedback,
        count_by_rating=Counter(item.rating for item in feedback),
        average_rating=detail.average_rating and _round_rating(detail.average_rating),
    )
