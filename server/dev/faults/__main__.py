import sys
from collections import Counter
from typing import IO

import click

from dev.faults.cluster import run_cluster
from dev.faults.simulation import Simulation


def print_summary(simulation: Simulation) -> None:
    journal = simulation.journal
    job_counts = Counter(creation.model.__name__ for creation in journal.list_creations())
    outcome_counts = Counter(attempt.outcome for attempt in journal.attempts)
    outage_seconds = [entry.elapsed_seconds for entry in journal.attempts if entry.outcome == 503]
    print(f"Jobs: {dict(job_counts)}")
    print(f"Kills of each service: {simulation.round_count}")
    print(f"Acknowledged actions: {len(journal.acknowledgements)}")
    print(f"Responses: {dict(outcome_counts)}")
    print(f"Slowest 503: {max(outage_seconds, default=0):.2f} s")


@click.command(context_settings={"show_default": True})
@click.option("--seed", default=1, help="Seed of the faults and of each client's choices.")
@click.option("--jobs", default=500, help="Minimum number of jobs, reservations and alerts.")
@click.option("--rounds", default=5, help="Minimum number of times that each service is killed.")
@click.option("--log-file", type=click.File("w", lazy=False), default="faults.log")
def main(seed: int, jobs: int, rounds: int, log_file: IO[str]) -> None:
    """Kill and restart each service under load, and exit with 1 if an invariant is violated."""
    with run_cluster(log_file) as cluster:
        simulation = Simulation(cluster, seed)
        violations = simulation.run(jobs, rounds)
    print_summary(simulation)
    print(f"Violations: {len(violations)}", *violations, sep="\n")
    sys.exit(1 if violations else 0)


if __name__ == "__main__":
    main()
