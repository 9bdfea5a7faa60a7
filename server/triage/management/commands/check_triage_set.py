from argparse import ArgumentParser
from pathlib import Path
from statistics import median
from typing import Any

from django.core.management.base import BaseCommand, CommandError
from yaml import YAMLError

from triage.rules.definition import START_FLOW_ID
from triage.rules.files import load_question_set_file
from triage.rules.paths import enumerate_paths_at_every_age


class Command(BaseCommand):
    help = "Validates a triage question set file and prints its path lengths."

    def add_arguments(self, parser: ArgumentParser) -> None:
        parser.add_argument("path", type=Path)

    def handle(self, *args: Any, path: Path, **options: Any) -> None:
        try:
            question_set = load_question_set_file(path)
        except (OSError, ValueError, YAMLError) as error:
            raise CommandError(str(error)) from error
        lengths = [
            len(answer_path.steps)
            for answer_path in enumerate_paths_at_every_age(question_set, START_FLOW_ID)
        ]
        self.stdout.write(
            f"{question_set.id} is valid: path_count={len(lengths)} "
            f"median_length={median(lengths):g} max_length={max(lengths)}"
        )
