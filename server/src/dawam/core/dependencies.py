from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends, Query, Request
from fastapi.requests import HTTPConnection
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from dawam.core.context import Context, Resources, open_context
from dawam.core.errors import UnauthenticatedError
from dawam.core.schemas import SchoolDate

bearer_scheme = HTTPBearer(auto_error=False)
BearerDep = Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)]


async def get_resources(connection: HTTPConnection) -> Resources:
    resources: Resources = connection.app.state.resources
    return resources


def get_bearer_token(credentials: HTTPAuthorizationCredentials | None) -> str:
    if credentials is None:
        raise UnauthenticatedError
    return credentials.credentials


async def get_context(request: Request, credentials: BearerDep) -> AsyncIterator[Context]:
    async with open_context(request.app.state.resources, get_bearer_token(credentials)) as context:
        yield context


ResourcesDep = Annotated[Resources, Depends(get_resources)]
# The function scope commits before the response is sent, so a failed commit is an error.
ContextDep = Annotated[Context, Depends(get_context, scope="function")]

FromDateQuery = Annotated[SchoolDate, Query(alias="from")]
ToDateQuery = Annotated[SchoolDate, Query(alias="to")]
