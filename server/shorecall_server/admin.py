"""The operator's commands: `python -m shorecall_server.admin`."""

import sys
from argparse import ArgumentParser

from pydantic import ValidationError
from redis import RedisError
from sqlalchemy import Engine
from sqlalchemy.exc import DBAPIError

from shorecall_server.database import create_database_engine
from shorecall_server.errors import NotFoundError
from shorecall_server.live.channel import publish_message_sync
from shorecall_server.live.messages import RemovedMessage
from shorecall_server.reports import moderation
from shorecall_server.settings import Settings


def create_parser() -> ArgumentParser:
    parser = ArgumentParser("python -m shorecall_server.admin", description="Moderate reports.")
    commands = parser.add_subparsers(dest="command", required=True)
    commands.add_parser("list-flagged", help="list the flagged reports, most flags first")
    remove_parser = commands.add_parser("remove", help="delete a report and announce it live")
    remove_parser.add_argument("report_id")
    return parser


def print_flagged_reports(engine: Engine) -> None:
    reports = moderation.list_flagged_reports(engine)
    print("id", "flags", "disputed", "time", "spot key", "wind/gust", "comment", sep="\t")
    for report in reports:
        print(
            report.id,
            report.flag_count,
            "yes" if report.is_disputed else "no",
            report.created_at.isoformat(timespec="seconds"),
            report.spot_key,
            f"{report.wind_kt:g}/{report.gust_kt:g} kt",
            # repr escapes the control characters that a terminal would interpret.
            repr(report.comment),
            sep="\t",
        )


def remove_report(engine: Engine, settings: Settings, report_id: str) -> None:
    report = moderation.remove_report(engine, report_id)
    print(f"Removed report {report.id}.")
    try:
        publish_message_sync(settings, RemovedMessage(id=report.id, spot_key=report.spot_key))
    except RedisError:
        print("Redis is unavailable: clients see the removal at their next fetch.", file=sys.stderr)


def main() -> None:
    arguments = create_parser().parse_args()
    try:
        settings = Settings()
        engine = create_database_engine(str(settings.database_url))
        if arguments.command == "remove":
            remove_report(engine, settings, arguments.report_id)
        else:
            print_flagged_reports(engine)
    except (NotFoundError, ValidationError) as error:
        sys.exit(str(error))
    except DBAPIError as error:
        sys.exit(f"MySQL request failed: {error.orig}")


if __name__ == "__main__":
    main()
