/** A name of the maximum length for a manager. */
export const LONG_NAME = 'Oluwadamilareoluwa Chukwuemeka Babatunde Adeyemi-Okonkwo Jnr';
