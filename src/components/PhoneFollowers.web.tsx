/** A browser has no widget and no reminder. */
export function PhoneFollowers(): null {
    return null;
}
