operators:
  45:
    name: 國光客運 | Kuo-Kuang Bus Co., Ltd.
    phone: 0800-010-138
    url: http://www.kingbus.com.tw

routes:
  - id: 0015
    name: 綠15
    operators: [45]
    trips: { daily: 06:00-22:00/30 }
    patterns:
      - id: 001501
        direction: 0
        stops: |
          宜蘭轉運站 幸福轉運站(舊宜蘭站) 宜蘭火車站(前站) 大坡 龍潭湖 橘之鄉 亞典蛋糕 二結路
          枕頭山休閒農業區 望龍埤 老媽媽醬油 大礁溪橋
      - id: 001502
        direction: 1
        stops: |
          大礁溪橋 老媽媽醬油 望龍埤 枕頭山休閒農業區 二結路 亞典蛋糕 橘之鄉 龍潭湖 大坡
          宜蘭火車站(前站) 幸福轉運站(舊宜蘭站) 宜蘭轉運站2

places: |
  24.75120,121.75944 宜蘭轉運站 Yilan Transfer Station
  24.75169,121.75630 幸福轉運站(舊宜蘭站) Yilan old train station
  24.75404,121.75730 宜蘭火車站(前站) Yilan Train Station(Front station)
  24.77900,121.74123 大坡 Dapo
  24.79174,121.73964 龍潭湖 Longtan Lake
  24.78039,121.73654 橘之鄉 Juzhixiang
  24.78089,121.73172 亞典蛋糕 Yadian cake
  24.78083,121.72419 二結路 Erjie Rd
  24.77719,121.70911 枕頭山休閒農業區 Pillow Mountain leisure
  24.77936,121.70047 望龍埤 Wanglongpi
  24.78034,121.69652 老媽媽醬油 Old mother sauce
  24.78243,121.69266 大礁溪橋 Dajiaoxi bridge
  24.75130,121.75836 宜蘭轉運站2 Yilan Transfer Station 2
