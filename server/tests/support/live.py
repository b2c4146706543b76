from contextlib import contextmanager


@contextmanager
def connect_live(user):
    with user.factory.client.websocket_connect("/live") as websocket:
        websocket.send_json({"token": user.token})
        assert websocket.receive_json() == {"topics": []}
        yield websocket


def publish_marker(user):
    """Publish a topic to the school. A test that receives it first has missed nothing before."""
    user.run_sql("SELECT app.publish('{marker}', NULL, NULL)")
