use anyhow::ensure;
use chrono::{DateTime, Utc};
use hmac::{Hmac, KeyInit, Mac};
use jsonwebtoken::{Algorithm, DecodingKey, EncodingKey, Header, Validation};
use serde::{Deserialize, Serialize};
use sha2::Sha256;
use uuid::Uuid;

use super::Session;

const MIN_SECRET_BYTES: usize = 32;
const TOKEN_ALGORITHM: Algorithm = Algorithm::HS256;

#[derive(Serialize, Deserialize)]
struct Claims {
    /// The account id.
    sub: Uuid,
    /// The session id.
    sid: Uuid,
    exp: i64,
}

/// The keys derived from `JWT_SECRET`.
pub struct AuthKeys {
    encoding_key: EncodingKey,
    decoding_key: DecodingKey,
    validation: Validation,
    hmac: Hmac<Sha256>,
}

impl AuthKeys {
    pub fn new(secret: &str) -> anyhow::Result<Self> {
        let secret = secret.as_bytes();
        ensure!(
            secret.len() >= MIN_SECRET_BYTES,
            "JWT_SECRET has {} bytes; the minimum is {MIN_SECRET_BYTES}",
            secret.len()
        );
        Ok(Self {
            encoding_key: EncodingKey::from_secret(secret)?,
            decoding_key: DecodingKey::from_secret(secret)?,
            validation: Validation::new(TOKEN_ALGORITHM),
            hmac: Hmac::new_from_slice(secret)?,
        })
    }

    pub(super) fn encode_token(
        &self,
        session: Session,
        expires_at: DateTime<Utc>,
    ) -> anyhow::Result<String> {
        let claims = Claims {
            sub: session.account_id,
            sid: session.id,
            exp: expires_at.timestamp(),
        };
        let header = Header::new(TOKEN_ALGORITHM);
        Ok(jsonwebtoken::encode(&header, &claims, &self.encoding_key)?)
    }

    /// Checks the signature and the expiry, but not whether the session still exists.
    pub(super) fn decode_token(&self, token: &str) -> Option<Session> {
        let token_data = jsonwebtoken::decode(token, &self.decoding_key, &self.validation).ok()?;
        let Claims { sub, sid, .. } = token_data.claims;
        Some(Session {
            id: sid,
            account_id: sub,
        })
    }

    pub(super) fn hash_code(&self, email: &str, code: &str) -> Vec<u8> {
        self.compute_hmac(&["code", email, code])
            .finalize()
            .into_bytes()
            .to_vec()
    }

    /// Compares in constant time.
    pub(super) fn is_matching_code(&self, email: &str, code: &str, code_hmac: &[u8]) -> bool {
        self.compute_hmac(&["code", email, code])
            .verify_slice(code_hmac)
            .is_ok()
    }

    /// Returns a rate limit key that does not reveal the address.
    pub(super) fn hash_email(&self, email: &str) -> String {
        hex::encode(self.compute_hmac(&["email", email]).finalize().into_bytes())
    }

    fn compute_hmac(&self, parts: &[&str]) -> Hmac<Sha256> {
        self.hmac.clone().chain_update(parts.join("\0"))
    }
}
