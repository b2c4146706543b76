from dawam.gateways import Gateways
from dev.fakes import FakeMailGateway


def create_test_gateways(clock):
    return Gateways(clock=clock, mail=FakeMailGateway())
