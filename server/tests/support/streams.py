from contextlib import contextmanager


@contextmanager
def open_stream(user, org):
    """Yield the names of the events that follow the initial `changed`."""
    with user.http.stream("GET", f"{org.path}/events", headers=user.headers) as response:
        lines = response.iter_lines()
        assert [next(lines), next(lines)] == ["event: changed", "data: {}"]
        yield (line.removeprefix("event: ") for line in lines if line.startswith("event: "))
