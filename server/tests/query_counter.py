from sqlalchemy import event


async def count_statements(engine, request):
    """Await `request`, and return the number of SQL statements that `engine` ran meanwhile."""
    statements = []

    def record_statement(connection, cursor, statement, *arguments):
        statements.append(statement)

    event.listen(engine.sync_engine, "before_cursor_execute", record_statement)
    await request
    event.remove(engine.sync_engine, "before_cursor_execute", record_statement)
    return len(statements)
