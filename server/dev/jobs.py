from floorspot.context import AppContext
from floorspot.jobs import JOBS, run_job


async def run_all_jobs(context: AppContext) -> None:
    for job in JOBS:
        await run_job(context, job)
