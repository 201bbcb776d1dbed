from tests.support.api import PDF, Device, generate_email, read_json


def test_an_accepted_task_raises_the_percentage_for_an_invited_consultant(org, sign_up, smtp):
    invite = org.create_invite(generate_email(), "consultant")
    consultant = sign_up(invite["invitedEmail"])
    body = {"email": consultant.email, "code": smtp.wait_for_code(consultant.email)}
    read_json(consultant.post("/auth/verify", body))
    read_json(consultant.post(f"/invites/{invite['id']}/accept"))
    task = org.create_submitted_task(requirementIds=org.import_requirements(4)[:1])
    [evidence] = Device(consultant, org).records["evidence"].values()
    assert consultant.get(evidence["blobUrl"]).content == PDF

    read_json(consultant.transition(task, "accepted"))

    assert [(item["role"], item["overallPercent"]) for item in consultant.read("/orgs")] == [
        ("consultant", 25)
    ]
    assert org.read_standard()["percent"] == 25
