"""One module, with one blueprint, for each entry of the console's navigation, and for sign-in."""
