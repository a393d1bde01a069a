import asyncio
from concurrent.futures import ThreadPoolExecutor
from itertools import count

import pytest

from floorspot.errors import ConflictError
from floorspot.idempotency.service import Idempotency
from floorspot.schemas import Schema


class Result(Schema):
    call_number: int


@pytest.fixture
def run_once(run_in_transaction, clock, employee):
    """Return a function that runs a counting operation and returns the number in its result."""
    call_numbers = count(1)

    async def count_call():
        await asyncio.sleep(0.02)
        return Result(call_number=next(call_numbers))

    def run(key, member=employee, path="/bookings", operation=count_call, **options):
        def run_in(session):
            idempotency = Idempotency(session, member.id, path, key, clock.now())
            return idempotency.run_once(Result, operation, **options)

        return run_in_transaction(run_in).call_number

    return run


def test_repeated_key_returns_the_first_result(run_once):
    assert [run_once("a"), run_once("b"), run_once("a")] == [1, 2, 1]


def test_requests_without_a_key_all_run(run_once):
    assert [run_once(None), run_once(None)] == [1, 2]


def test_key_is_scoped_by_member_and_path(run_once, admin):
    assert [run_once("a"), run_once("a", member=admin), run_once("a", path="/faults")] == [1, 2, 3]


def test_concurrent_duplicates_run_once(run_once):
    with ThreadPoolExecutor(4) as pool:
        assert list(pool.map(run_once, "aaaa")) == [1, 1, 1, 1]


def test_failure_frees_the_key(run_once):
    async def fail():
        raise ConflictError

    with pytest.raises(ConflictError):
        run_once("a", operation=fail)

    assert run_once("a") == 1


@pytest.mark.parametrize(("age_hours", "expected_number"), [(23, 1), (25, 2)])
def test_job_prunes_a_key_after_one_day(run_once, clock, run_jobs, age_hours, expected_number):
    run_once("a")
    clock.advance(hours=age_hours)
    run_jobs()

    assert run_once("a") == expected_number


def test_key_without_retention_limit_survives_pruning(run_once, clock, run_jobs):
    run_once("a", retention=None)
    clock.advance(days=1000)
    run_jobs()

    assert run_once("a") == 1
