from sqlalchemy import text


def test_write_rolls_back_on_connections_that_served_reads(
    client, settings, run_in_transaction, factory, organisation
):
    async def rename_and_roll_back(session):
        await session.exec(text("UPDATE organisations SET name = 'Renamed'"))
        await session.rollback()

    for _ in range(settings.database_pool_size):
        client.get("/health")
    run_in_transaction(rename_and_roll_back)

    assert factory.reload(organisation).name != "Renamed"
