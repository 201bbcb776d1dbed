import pytest

from tests.support.api import read_json
from tests.support.reports import MARKUP, Page, assert_markup_is_text, download_file, rename_user


def read_record(org, training):
    return Page(download_file(org.owner, f"/training-sessions/{training['id']}/report.html").text)


def add_attendee_feedback(org, training, rating, comment=""):
    user = org.add_member("member")
    read_json(org.mark_attendance(training, user, True))
    body = {"rating": rating, "comment": comment}
    read_json(user.post(f"/training-sessions/{training['id']}/feedback", body))
    return user


def test_the_session_is_described_in_the_time_zone_of_the_organisation(create_org):
    org = create_org(timeZone="Asia/Kolkata")
    text = read_record(org, org.create_training(durationMin=90)).text
    assert "Spill response 8 Jan 2030, 14:00 · 1 h 30 min · Trainer: Meera Shah" in text


@pytest.mark.parametrize(
    ("date", "expected"), [("2999-01-01T00:00:00Z", True), ("2020-01-01T00:00:00Z", False)]
)
def test_only_a_future_session_is_marked_as_not_held(org, date, expected):
    assert ("Not held yet" in read_record(org, org.create_training(date=date)).text) is expected


def test_attendance_lists_invited_and_marked_people_by_name(org):
    for user, name in ((org.member, "Zoë"), (org.auditor, "anil"), (org.consultant, "Bela")):
        rename_user(user, name)
    training = org.create_training(invitedIds=[org.member.id, org.auditor.id])
    org.mark_attendance(training, org.auditor, False)
    org.mark_attendance(training, org.consultant, True)
    text = read_record(org, training).text
    assert "1 anil Auditor Absent 2 Bela Consultant Present 3 Zoë Member Not marked" in text
    assert "1 of 3 Present" in text


def test_a_removed_member_is_listed_only_with_a_mark(org):
    training = org.create_training(invitedIds=[org.member.id, org.auditor.id])
    org.mark_attendance(training, org.member, True)
    org.remove_member(org.member)
    org.remove_member(org.auditor)
    assert "1 Asha Rao Former member Present Effectiveness" in read_record(org, training).text


@pytest.mark.parametrize(("post_test", "expected"), [(75, "+35"), (30, "\u221210"), (40, "0")])
def test_effectiveness_is_the_change_in_score(org, post_test, expected):
    training = org.create_training(preTestPct=40, postTestPct=post_test)
    assert f" {expected} Points" in read_record(org, training).text


def test_the_average_rating_rounds_half_up(org):
    training = org.create_training()
    for rating in (4, 4, 4, 5):
        add_attendee_feedback(org, training, rating)
    assert "4.3 of 5 Average rating, from 4" in read_record(org, training).text


def test_feedback_from_someone_marked_absent_is_not_counted(org):
    training = org.create_training()
    add_attendee_feedback(org, training, 5)
    org.mark_attendance(training, add_attendee_feedback(org, training, 1, "Too long"), False)
    text = read_record(org, training).text
    assert "5.0 of 5 Average rating, from 1" in text
    assert "Too long" not in text


def test_markup_stays_text(org):
    training = org.create_training(topic=MARKUP, trainerName=MARKUP, effectivenessNote=MARKUP)
    rename_user(add_attendee_feedback(org, training, 3, MARKUP), MARKUP)
    assert_markup_is_text(read_record(org, training), 7)
