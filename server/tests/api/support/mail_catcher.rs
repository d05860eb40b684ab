use std::sync::{Arc, Mutex};

use tokio::io::{AsyncBufReadExt, AsyncWriteExt, BufReader};
use tokio::net::{TcpListener, TcpStream};

type Messages = Arc<Mutex<Vec<String>>>;

/// An SMTP listener that accepts every message and keeps its source.
pub struct MailCatcher {
    pub url: String,
    messages: Messages,
}

impl MailCatcher {
    pub async fn start() -> Self {
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let url = format!("smtp://{}", listener.local_addr().unwrap());
        let messages = Messages::default();
        let shared_messages = messages.clone();
        tokio::spawn(async move {
            while let Ok((stream, _)) = listener.accept().await {
                tokio::spawn(handle_connection(stream, shared_messages.clone()));
            }
        });
        Self { url, messages }
    }

    pub fn get_messages(&self) -> Vec<String> {
        self.messages.lock().unwrap().clone()
    }
}

async fn handle_connection(stream: TcpStream, messages: Messages) -> std::io::Result<()> {
    let (reader, mut writer) = stream.into_split();
    let mut lines = BufReader::new(reader).lines();
    writer.write_all(b"220 localhost\r\n").await?;
    while let Some(command) = lines.next_line().await? {
        if command == "DATA" {
            writer.write_all(b"354 Start mail input\r\n").await?;
            let mut message_lines = Vec::new();
            while let Some(line) = lines.next_line().await?.filter(|line| line != ".") {
                message_lines.push(line);
            }
            messages.lock().unwrap().push(message_lines.join("\n"));
        }
        writer.write_all(b"250 OK\r\n").await?;
    }
    Ok(())
}
