import threading
from concurrent.futures import ThreadPoolExecutor


def run_concurrently(function, call_count):
    """Release `call_count` threads at once, and return the result of each one's `function()`."""
    barrier = threading.Barrier(call_count)

    def call_after_barrier(_):
        barrier.wait()
        return function()

    with ThreadPoolExecutor(call_count) as executor:
        return list(executor.map(call_after_barrier, range(call_count)))
