from dawam.gateways import Gateways


def create_test_gateways(clock):
    return Gateways(clock=clock)
