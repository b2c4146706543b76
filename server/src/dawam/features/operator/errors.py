class OperatorError(Exception):
    """A command was refused. The message is shown to the operator."""
