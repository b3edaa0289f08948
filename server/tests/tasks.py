def run_task(app, task, *args):
    with app.app_context():
        task.run(*args)
