use lettre::Address;

use crate::error::{ApiError, ApiResult};

/// The longest address that SMTP can deliver to (RFC 5321).
const MAX_EMAIL_BYTES: usize = 254;

/// Trims, lowercases and validates an address, so that each spelling names the same account.
pub fn parse_email_address(text: &str) -> ApiResult<Address> {
    let normalized_text = text.trim().to_lowercase();
    match normalized_text.parse() {
        Ok(address) if normalized_text.len() <= MAX_EMAIL_BYTES => Ok(address),
        _ => Err(ApiError::InvalidRequest(
            "email is not a valid email address".into(),
        )),
    }
}
