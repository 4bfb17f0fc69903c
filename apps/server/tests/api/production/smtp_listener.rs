//! An SMTP server on a loopback port that accepts every message.

use std::io;

use tokio::{
    io::{AsyncBufReadExt, AsyncWriteExt, BufReader},
    net::{TcpListener, TcpStream},
    sync::mpsc::{UnboundedReceiver, UnboundedSender, unbounded_channel},
};

pub struct SmtpListener {
    pub url: String,
    /// Each message's headers and body.
    pub messages: UnboundedReceiver<String>,
}

impl SmtpListener {
    /// The listener stops with the test's runtime.
    pub async fn start() -> Self {
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let url = format!("smtp://{}", listener.local_addr().unwrap());
        let (sender, messages) = unbounded_channel();
        tokio::spawn(async move {
            while let Ok((connection, _)) = listener.accept().await {
                tokio::spawn(serve_connection(connection, sender.clone()));
            }
        });
        Self { url, messages }
    }
}

async fn serve_connection(
    connection: TcpStream,
    sender: UnboundedSender<String>,
) -> io::Result<()> {
    let (reader, mut writer) = connection.into_split();
    let mut lines = BufReader::new(reader).lines();
    writer.write_all(b"220 localhost\r\n").await?;
    while let Some(command) = lines.next_line().await? {
        if command == "DATA" {
            writer.write_all(b"354 Continue\r\n").await?;
            let mut message = String::new();
            while let Some(line) = lines.next_line().await?.filter(|line| line != ".") {
                message += &(line + "\n");
            }
            sender.send(message).map_err(io::Error::other)?;
        }
        writer.write_all(b"250 OK\r\n").await?;
    }
    Ok(())
}
