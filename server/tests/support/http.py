from concurrent.futures import ThreadPoolExecutor
from threading import Barrier
from uuid import uuid4

from pydantic_core import to_jsonable_python


class ApiClient:
    """Calls the API. Keyword arguments are the query of a GET, and otherwise the JSON body."""

    def __init__(self, app, access_token=None):
        self.app = app
        self.access_token = access_token

    def request(self, method, path, headers=None, **options):
        authorization = (
            {"Authorization": f"Bearer {self.access_token}"} if self.access_token else {}
        )
        headers = authorization | (headers or {})
        return self.app.test_client().open(path, method=method, headers=headers, **options)

    def get(self, path, /, **query):
        return self.request("GET", path, query_string=to_jsonable_python(query))

    def post(self, path, /, **body):
        return self.request("POST", path, json=to_jsonable_python(body))

    def put(self, path, /, **body):
        return self.request("PUT", path, json=to_jsonable_python(body))

    def patch(self, path, /, **body):
        return self.request("PATCH", path, json=to_jsonable_python(body))

    def delete(self, path, /):
        return self.request("DELETE", path)

    def create_row(self, path, /, **body):
        return get_body(self.post(path, **body), 201)

    def get_row(self, path, /, **query):
        return get_body(self.get(path, **query))

    def update_row(self, path, /, **body):
        return get_body(self.patch(path, **body))

    def list_rows(self, path, /, **query):
        return get_body(self.get(path, **query))["items"]


class UserClient(ApiClient):
    """The client of a signed-in user."""

    def __init__(self, app, user, tokens):
        super().__init__(app, tokens.access_token)
        self.refresh_token = tokens.refresh_token
        self.id = str(user.id)
        self.email = user.email
        self.role = user.role
        self.full_name = user.full_name

    def build_item(self, item_type, /, **payload):
        """Returns a sync item that, unless `occurred_at` is given, occurs now."""
        payload = {"occurred_at": self._get_time()} | payload
        return {"id": str(uuid4()), "type": item_type, "payload": payload}

    def sync_items(self, *items, sent_at=None):
        response = self.post("/sync", sent_at=sent_at or self._get_time(), items=items)
        return get_body(response)["results"]

    def apply_item(self, item_type, /, **payload):
        """Syncs one item that must be applied, and returns its id."""
        [result] = self.sync_items(self.build_item(item_type, **payload))
        assert result["status"] == "applied", result
        return result["id"]

    def connect_socket(self):
        socketio = self.app.extensions["socketio"]
        return socketio.test_client(self.app, auth={"token": self.access_token})

    def _get_time(self):
        return self.app.extensions["dependencies"].clock.get_time()


def get_body(response, expected_status=200):
    assert response.status_code == expected_status, response.text
    return response.json


def get_error(response):
    """Returns `(status, code)`."""
    return response.status_code, (response.json or {}).get("code")


def list_events(socket, name):
    """Returns the payloads of the events called `name` that arrived since the last call."""
    # Unlike get_received(), the queue can be read after a disconnection.
    events, socket.queue = socket.queue, []
    return [event["args"][0] for event in events if event["name"] == name]


def list_push_types(pushes, user):
    return [push["payload"]["type"] for push in pushes if push["user_id"] == user.id]


def run_concurrently(functions):
    """Calls the functions at the same moment, in threads, and returns their results."""
    barrier = Barrier(len(functions))

    def call_function(function):
        barrier.wait()
        return function()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(call_function, functions))
