NOTE_BODY = "Could we save our favourite parks?"


def build_note(body=NOTE_BODY, **fields):
    return {"body": body, "app_version": "1.0.0"} | fields


def build_report(reported_owner, subject="profile", **fields):
    report = {"dog_id": reported_owner.dog_id, "subject": subject, "reason": "harassment"}
    return build_note(report=report | fields)


async def send_note(author, body=NOTE_BODY, **fields):
    return await author.call_api("POST", "/feedback", json=build_note(body, **fields))


async def send_report(reporter, reported_owner, subject="profile", **fields):
    report = build_report(reported_owner, subject, **fields)
    return await reporter.call_api("POST", "/feedback", json=report)
