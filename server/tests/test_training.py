from datetime import timedelta
from functools import partial

import pytest

from tests.support.api import Device, assert_error, assert_invalid_field, get_outcome, read_json
from tests.support.waiting import run_concurrently
from tickmark.clock import get_now


@pytest.fixture
def training(org):
    return org.create_training(invitedIds=[org.member.id, org.auditor.id])


def get_path(training):
    return f"/training-sessions/{training['id']}"


def read_presence(org, training):
    marks = org.owner.read(get_path(training))["attendance"]
    return {mark["userId"]: mark["present"] for mark in marks}


def post_group(org, training, users, **fields):
    body = {"userIds": [user.id for user in users], **fields}
    return org.owner.post(f"{get_path(training)}/mark-present", body)


def post_feedback(user, training, rating=4):
    return user.post(f"{get_path(training)}/feedback", {"rating": rating, "comment": "Clear"})


def add_attendee_feedback(org, training, user, rating=4):
    read_json(org.mark_attendance(training, user, True))
    return read_json(post_feedback(user, training, rating))


def list_changes(org, activity_type):
    return [entry.changes for entry in org.list_activity(activity_type)]


@pytest.mark.parametrize(
    ("pre_test", "post_test", "expected"),
    [(40, 75, 35), (70, 64, -6), (0, 0, 0), (0, 100, 100), (40, None, None), (None, 75, None)],
)
def test_effectiveness_is_the_post_test_minus_the_pre_test(org, pre_test, post_test, expected):
    training = org.create_training(preTestPct=pre_test, postTestPct=post_test)
    assert org.member.read(get_path(training))["effectiveness"] == expected


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("preTestPct", -1),
        ("postTestPct", 101),
        ("preTestPct", 40.5),
        ("preTestPct", True),
        ("durationMin", 0),
        ("durationMin", 1441),
        ("date", "2030-01-08T14:00:00"),
        ("topic", "  "),
    ],
)
def test_a_value_out_of_range_is_refused(org, name, value):
    assert_invalid_field(org.post_training(**{name: value}), name)


def test_null_clears_one_score_and_keeps_the_other(org):
    training = org.create_training(preTestPct=40, postTestPct=75)
    updated = read_json(org.owner.patch(get_path(training), {"postTestPct": None}))
    assert updated == training | {"postTestPct": None}


def test_a_repeated_invitee_is_stored_once(org):
    assert org.create_training(invitedIds=[org.member.id] * 2)["invitedIds"] == [org.member.id]


def test_a_session_with_a_removed_invitee_can_be_edited(org, training):
    org.remove_member(org.member)
    invited_ids = [*training["invitedIds"], org.owner.id]
    assert org.owner.patch(get_path(training), {"invitedIds": invited_ids}).is_success


def test_an_overwritten_field_is_logged_as_a_conflict(org, training):
    for topic in ("First", "Second"):
        body = {"topic": topic, "baseValues": {"topic": training["topic"]}}
        read_json(org.owner.patch(get_path(training), body))
    assert list_changes(org, "conflict") == [
        [{"field": "topic", "old_value": "First", "new_value": "Second"}]
    ]


def test_an_instant_with_an_offset_is_returned_in_utc(org):
    assert org.create_training(date="2030-02-01T10:00:00+05:30")["date"] == "2030-02-01T04:30:00Z"


def test_a_current_base_instant_is_no_conflict(org, training):
    body = {"date": "2030-03-01T09:00:00Z", "baseValues": {"date": "2030-01-08T08:30:00Z"}}
    read_json(org.owner.patch(get_path(training), body))
    assert list_changes(org, "conflict") == []


def test_deleting_a_session_deletes_its_attendance_and_feedback(org, training):
    add_attendee_feedback(org, training, org.member)
    device = Device(org.owner, org)
    read_json(org.owner.delete(get_path(training)))
    records = device.pull()
    assert records["trainingSessions"] == records["attendance"] == records["feedback"] == {}


@pytest.mark.parametrize("present", [True, False, None])
def test_marking_again_updates_the_same_record(org, training, present):
    first = read_json(org.mark_attendance(training, org.member, True))
    second = read_json(org.mark_attendance(training, org.member, present))
    assert second == first | {"present": present}


def test_marking_someone_uninvited_keeps_the_invited_list(org, training):
    read_json(org.mark_attendance(training, org.consultant, True))
    assert read_presence(org, training) == {org.consultant.id: True}
    assert org.owner.read(get_path(training))["invitedIds"] == training["invitedIds"]


def test_an_overwritten_mark_is_logged_as_a_conflict(org, training):
    for present in (True, False):
        read_json(org.mark_attendance(training, org.member, present, baseValues={"present": None}))
    assert list_changes(org, "conflict") == [
        [{"field": f"attendance.{org.member.id}", "old_value": True, "new_value": False}]
    ]


def test_marking_a_group_is_one_activity_entry(org, training):
    response = post_group(org, training, [org.member, org.auditor])
    assert read_json(response) == {"markedCount": 2}
    assert read_presence(org, training) == {org.member.id: True, org.auditor.id: True}
    assert [len(changes) for changes in list_changes(org, "fields_changed")] == [2]


@pytest.mark.parametrize(("base_value", "conflict_count"), [(False, 0), (None, 1)])
def test_a_group_mark_conflicts_only_with_an_unseen_absence(
    org, training, base_value, conflict_count
):
    read_json(org.mark_attendance(training, org.member, False))
    read_json(post_group(org, training, [org.member], baseValues={org.member.id: base_value}))
    assert len(list_changes(org, "conflict")) == conflict_count


def test_the_query_count_of_a_group_mark_is_constant(org, count_queries):
    users = [org.add_member("member") for _ in range(6)]
    first, second = org.create_training(), org.create_training()
    small_count = count_queries(lambda: read_json(post_group(org, first, users[:2])))
    assert count_queries(lambda: read_json(post_group(org, second, users))) == small_count


@pytest.mark.parametrize(
    "send_request",
    [
        lambda org, _, non_member: org.post_training(invitedIds=[non_member.id]),
        lambda org, training, non_member: org.owner.patch(
            get_path(training), {"invitedIds": [non_member.id]}
        ),
        lambda org, training, non_member: org.mark_attendance(training, non_member, True),
        lambda org, training, non_member: post_group(org, training, [org.member, non_member]),
    ],
)
def test_a_person_from_another_organisation_is_not_found(org, training, create_org, send_request):
    assert_error(send_request(org, training, create_org().owner), 404, "not_found")
    assert read_presence(org, training) == {}


def test_feedback_needs_a_mark(org, training):
    assert_error(post_feedback(org.member, training), 409, "not_present")


@pytest.mark.parametrize("present", [False, None])
def test_feedback_needs_the_mark_to_be_present(org, training, present):
    read_json(org.mark_attendance(training, org.member, present))
    assert_error(post_feedback(org.member, training), 409, "not_present")


def test_presence_at_another_session_allows_no_feedback(org, training):
    read_json(org.mark_attendance(org.create_training(), org.member, True))
    assert_error(post_feedback(org.member, training), 409, "not_present")


def test_one_person_gives_feedback_on_each_session(org, training):
    for attended in (training, org.create_training()):
        read_json(org.mark_attendance(attended, org.member, True))
        assert post_feedback(org.member, attended).status_code == 201


@pytest.mark.parametrize("rating", [0, 6, 4.5])
def test_a_rating_is_an_integer_from_one_to_five(org, training, rating):
    assert_invalid_field(post_feedback(org.member, training, rating), "rating")


def test_of_concurrent_feedback_from_one_person_exactly_one_is_kept(org, training):
    read_json(org.mark_attendance(training, org.member, True))
    responses = run_concurrently([partial(post_feedback, org.member, training)] * 3)
    outcomes = [get_outcome(response) for response in responses]
    assert (outcomes.count(None), outcomes.count("feedback_already_given")) == (1, 2)


def test_feedback_is_logged_under_the_topic(org, training):
    add_attendee_feedback(org, training, org.member)
    entry = org.list_activity("created")[-1]
    assert (entry.record_type, entry.record_label) == ("feedback", training["topic"])


def test_feedback_of_someone_later_marked_absent_is_kept_but_not_counted(org, training):
    add_attendee_feedback(org, training, org.member, 1)
    add_attendee_feedback(org, training, org.auditor, 4)
    add_attendee_feedback(org, training, org.owner, 5)
    read_json(org.mark_attendance(training, org.member, False))
    detail = org.auditor.read(get_path(training))
    assert (len(detail["feedback"]), detail["averageRating"]) == (3, 4.5)


def test_a_member_reads_only_their_own_feedback(org, training):
    own_feedback = add_attendee_feedback(org, training, org.member)
    add_attendee_feedback(org, training, org.auditor)
    detail = org.member.read(get_path(training))
    assert (detail["feedback"], detail["averageRating"]) == ([own_feedback], None)
    assert list(Device(org.member, org).records["feedback"]) == [own_feedback["id"]]


@pytest.mark.parametrize(
    ("start_offsets_minutes", "expected_topic"),
    [([], None), ([-50], None), ([120, 60, -50], "60"), ([60, -40], "-40")],
    ids=["none", "ended", "earliest", "in progress"],
)
def test_next_training_is_the_earliest_that_has_not_ended(
    org, start_offsets_minutes, expected_topic
):
    for offset in start_offsets_minutes:
        start = get_now() + timedelta(minutes=offset)
        org.create_training(topic=str(offset), date=start.isoformat(), durationMin=45)
    next_training = org.member.read(f"{org.path}/dashboard")["nextTraining"]
    assert (next_training and next_training["topic"]) == expected_topic
