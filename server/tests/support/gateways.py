from dawam.gateways import Gateways
from dev.fakes import FakeMailGateway, FakePushGateway
from tests.support.media import MemoryMediaGateway


def create_test_gateways(clock):
    return Gateways(
        clock=clock, mail=FakeMailGateway(), push=FakePushGateway(), media=MemoryMediaGateway()
    )
