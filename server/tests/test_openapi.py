"""Checks that cover every route, including those added later."""

PUBLIC_PATHS = {
    "/health",
    "/auth/code",
    "/auth/verify",
    "/auth/refresh",
    "/auth/sign-out",
    "/images/{image_id}",
}


def get_operations(app):
    paths = app.extensions["flask-smorest"]["apis"][""]["ext_obj"].spec.to_dict()["paths"]
    return [
        (method, path, operation)
        for path, operations in paths.items()
        for method, operation in operations.items()
        if method != "parameters"
    ]


def test_only_sign_in_health_and_chapter_images_are_public(app):
    paths = {path for _, path, operation in get_operations(app) if "security" not in operation}

    assert paths == PUBLIC_PATHS


def test_operation_ids_are_unique(app):
    operation_ids = [operation["operationId"] for _, _, operation in get_operations(app)]

    assert len(set(operation_ids)) == len(operation_ids)
