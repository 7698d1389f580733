def post_leave(guard, from_date="2027-07-06", to_date="2027-07-09", **fields):
    body = {"from_date": from_date, "to_date": to_date, "type": "vacation"}
    return guard.post("/leave-requests", **body | fields)


def request_leave(guard, *dates, **fields):
    response = post_leave(guard, *dates, **fields)
    assert response.status_code == 201, response.text
    return response.json


def decide_leave(planner, request, status, **fields):
    return planner.patch(f"/leave-requests/{request['id']}", status=status, **fields)
